import type { VNode } from "preact";
import { At } from "../../kit/at";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { Label } from "../containers/label";
import { Lid } from "../containers/lid";
import { Pot } from "../containers/pot";
import { Spoonful } from "../containers/spoonful";
import { type Ingredient, ingredient } from "../ingredient";

const PILLBOX = profileOf({ 0: 50, 4: 55, 16: 55, 88: 55 });

/** A small white pot of something used by the gram, and a spoonful of it. */
export function additiveOf(colour: string, ink: string, emblem: VNode): Ingredient {
  return ingredient({
    colour,
    falls: "powder",
    Portion: () => (
      <g>
        <At at={[-32, -20]}>
          <Pot profile={PILLBOX} colour={PORCELAIN} />
          <Label profile={PILLBOX} from={8} to={70} ink={ink}>
            {emblem}
          </Label>
          <Lid profile={PILLBOX} colour={ink} />
        </At>
        <Spoonful at={[14, 44]} scale={0.7} colour={colour} steel />
      </g>
    ),
  });
}
