import { Dollop } from "../../kit/dollop";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { Label } from "../containers/label";
import { LiquidLevel, Pot } from "../containers/pot";
import { ingredient } from "../ingredient";

const TUB = profileOf({ 0: 68, 30: 74, 66: 82 });

export default ingredient({
  colour: COLOURS.ivoire,
  falls: "liquid",
  Portion: () => (
    <Pot
      profile={TUB}
      colour={PORCELAIN}
      pattern={
        <Label profile={TUB} from={8} to={54} ink={PORCELAIN} paper="#44699c">
          {["#4f9058", PORCELAIN, "#c8443c"].map((colour, index) => (
            <rect x={index * 14 - 21} y={-10} width={14} height={21} fill={colour} />
          ))}
        </Label>
      }
    >
      <LiquidLevel radius={82} colour={COLOURS.ivoire} />
      <Dollop at={[0, 12]} colour={COLOURS.ivoire} scale={0.66} />
    </Pot>
  ),
});
