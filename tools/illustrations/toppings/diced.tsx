import { darken } from "../kit/colour";
import { inTurn, leanOf, shapeOf } from "../kit/variants";
import { Chunk } from "./chunk";
import { strewn } from "./laying";
import type { Topping } from "./topping";

const CHUNK_RADIUS = 22;
const CHUNK_HEIGHT = 30;
const ROUGH_SIZES = [1, 0.55, 1.25, 0.7, 0.9] as const;

type Dice = {
  colour: string;
  scale: number;
  spacing: number;
  skin?: string;
  wet?: boolean;
  rough?: boolean;
};

/** A topping of small chunks of one thing. */
export function diced({ spacing, ...look }: Dice): Topping {
  return strewn({
    colour: look.colour,
    height: CHUNK_HEIGHT * look.scale,
    radius: CHUNK_RADIUS * look.scale,
    spacing,
    least: 4,
    stain: darken(look.colour, 0.55),
    Piece: ({ variant }) => (
      <Chunk
        {...look}
        scale={look.scale * (look.rough ? inTurn(ROUGH_SIZES, variant) : 1)}
        shape={shapeOf(variant)}
        turn={leanOf(variant) / 3}
      />
    ),
  });
}
