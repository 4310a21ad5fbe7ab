import { darken } from "../kit/colour";
import { Chunk } from "./chunk";
import { leanOf, shapeOf, strewn } from "./laying";
import type { Topping } from "./topping";

const CHUNK_RADIUS = 22;
const CHUNK_HEIGHT = 30;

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
    Piece: ({ variant }) => <Chunk {...look} shape={shapeOf(variant)} turn={leanOf(variant) / 3} />,
  });
}
