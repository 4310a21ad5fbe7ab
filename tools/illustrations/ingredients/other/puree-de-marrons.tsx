import { At } from "../../kit/at";
import { Disc } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lit, STEEL, topFill } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { Texture } from "../../kit/texture";
import { COLOURS } from "../../vocabulary/colours";
import { Label } from "../containers/label";
import { Pot } from "../containers/pot";
import { ingredient } from "../ingredient";
import { Chestnut } from "./chestnut";

const CAN = profileOf({ 0: 62, 96: 62 });

export default ingredient({
  colour: COLOURS.marron,
  falls: "liquid",
  Portion: () => (
    <At at={[-16, 0]}>
      <Pot
        profile={CAN}
        colour={STEEL}
        finish="metal"
        pattern={
          <Label profile={CAN} from={10} to={82} ink={COLOURS.vert}>
            <Chestnut at={[0, 22]} scale={0.78} />
          </Label>
        }
      >
        <Texture of="crust">
          <Disc at={[0, 7]} radius={60} fill={topFill(lit(COLOURS.marron, 0.25))} />
        </Texture>
      </Pot>
      <Shadow at={[86, 28]} rx={26} ry={11} />
      <Chestnut at={[84, 30]} turn={12} scale={0.85} />
    </At>
  ),
});
