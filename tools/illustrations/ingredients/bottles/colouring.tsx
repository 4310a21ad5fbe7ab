import { Gloss } from "../../kit/light";
import { ballFill, glazeFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { Glassware } from "../containers/glassware";
import { Drop, Label } from "../containers/label";
import { Lid } from "../containers/lid";
import { type Ingredient, ingredient } from "../ingredient";

const DROPPER = profileOf({ 0: 28, 4: 34, 16: 34, 62: 34, 76: 32, 86: 15, 102: 15 });

/** A dropper bottle, and the drops that fell from it. */
export function colouringOf(colour: string): Ingredient {
  return ingredient({
    colour,
    falls: "liquid",
    Portion: () => (
      <g>
        <Glassware profile={DROPPER} contents={{ colour, level: 74, clear: true }} />
        <Label profile={DROPPER} from={14} to={58} ink={colour}>
          <Drop colour={colour} scale={0.8} />
        </Label>
        <Lid profile={DROPPER} colour={PORCELAIN} height={18} />
        <path
          d="M-10-111C-8-126-15-134-13-146-11-162 11-162 13-146 15-134 8-126 10-111Q0-105-10-111Z"
          fill={glazeFill(colour)}
        />
        <path d={dot([60, 20], 20, 10)} fill={ballFill(colour)} />
        <path d={dot([32, 36], 9, 5)} fill={ballFill(colour)} />
        <Gloss along={arc(13, 180, 270, [60, 20])} width={2} />
      </g>
    ),
  });
}
