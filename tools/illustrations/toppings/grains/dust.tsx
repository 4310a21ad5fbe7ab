import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { lit } from "../../kit/paint";
import { TILT } from "../../kit/projection";
import { shapeOf, strewn } from "../laying";
import { specks } from "../shading";
import type { Topping } from "../topping";

const PUFF_RADIUS = 56;
const PUFF_SPACING = 54;

type Dust = {
  colour: string;
  /** How much one puff hides what is under it, from 0 to 1. */
  veil: number;
  /** The radius of a speck. */
  grain: number;
  /** For crystals, which are large enough to have a dark side. */
  shade?: string;
};

const Puff = stamp(({ colour, veil, grain, shade, shape }: Dust & { shape: number }) => {
  const grains = specks({ rx: PUFF_RADIUS * 0.9, ry: PUFF_RADIUS * 0.9 * TILT }, 70, grain, shape);
  return (
    <g>
      <Glow rx={PUFF_RADIUS * 1.2} colour={colour} opacity={veil * (1 - shape * 0.07)} />
      {shade && <path d={grains} transform="translate(0.6 1)" fill={shade} fill-opacity={0.55} />}
      <path d={grains} fill={shade ? lit(colour, 0.3) : colour} fill-opacity={0.85} />
    </g>
  );
});

/** A powder that settles in uneven drifts. */
export function dusted(dust: Dust): Topping {
  const { colour, height, Over } = strewn({
    colour: dust.colour,
    height: 0,
    radius: PUFF_RADIUS,
    spacing: PUFF_SPACING,
    stain: null,
    Piece: ({ variant }) => <Puff {...dust} shape={shapeOf(variant)} />,
  });
  return { colour, height, Over };
}
