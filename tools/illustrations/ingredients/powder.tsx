import { darken } from "../kit/colour";
import { linear, lit } from "../kit/paint";
import { PORCELAIN } from "../kit/plate";
import { Texture } from "../kit/texture";
import { bowlOf } from "../places/bowl";
import { Filled } from "../places/filled";
import type { Ingredient } from "./ingredient";

export const SMALL_BOWL = bowlOf({ radius: 104, height: 74, inside: PORCELAIN, scale: 0.7 });

const HEAP = "M-98-66C-70-84-34-134-6-140 22-142 62-88 98-66 80-10-80-10-98-66Z";

/** An ingredient that is heaped in a small bowl. */
export function powderOf(colour: string): Ingredient {
  const slope = linear(
    [
      [0.25, lit(colour, 0.5)],
      [0.52, colour],
      [0.9, darken(colour, 0.14)],
    ],
    12,
  );
  return {
    colour,
    falls: "powder",
    Portion: ({ palette }) => (
      <Filled vessel={SMALL_BOWL} palette={palette}>
        <Texture of="powder">
          <path d={HEAP} fill={slope} />
        </Texture>
      </Filled>
    ),
  };
}
