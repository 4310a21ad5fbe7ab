import { At } from "../../kit/at";
import { Disc } from "../../kit/cylinder";
import { glazeFill } from "../../kit/paint";
import { Plate, PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { LiquidLevel, Pot } from "../containers/pot";
import { ingredient } from "../ingredient";
import { CoffeeBeans } from "./coffee-bean";

const CUP = profileOf({ 0: 28, 8: 42, 36: 56, 68: 58 });

export default ingredient({
  colour: COLOURS["café noir"],
  falls: "liquid",
  Portion: () => (
    <g>
      <Plate radius={100} />
      <path
        d="M54-56C94-66 92-18 46-16"
        fill="none"
        stroke={glazeFill(PORCELAIN, 60)}
        stroke-width={10}
      />
      <Pot profile={CUP} colour={PORCELAIN}>
        <Disc at={[0, 7]} radius={55} fill={COLOURS.café} />
        <LiquidLevel radius={52} colour={COLOURS["café noir"]} />
      </Pot>
      <At at={[-70, 42]}>
        <CoffeeBeans />
      </At>
    </g>
  ),
});
