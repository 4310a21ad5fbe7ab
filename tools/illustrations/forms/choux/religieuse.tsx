import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { add, backToFront, cos, type Point, times } from "../../kit/maths";
import { lit, wallFill } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import { Puff } from "./puff";

export const RELIGIEUSE_HEIGHT = 225;
export const RELIGIEUSE_NECK: Point = [0, -108];

const HEAD: Point = [0, -128];
const HEAD_SCALE = 0.56;
const TOPKNOT: Point = [0, -190];
const FLAMES = 13;

/** Distance from the axis, height and half-width, from the root of a flame to its tip. */
const FLAME = [
  [56, -5, 2],
  [58, 1, 10],
  [55, 11, 11],
  [50, 23, 6],
  [50, 38, 0],
] as const;

/** A teardrop from a small star nozzle, drawn up from the body to the head. */
function Flame({ angle, colour }: { angle: number; colour: string }): VNode {
  const seam = (side: number): Point[] =>
    FLAME.map(([radius, height, half]) =>
      onEllipse(radius, angle, add(RELIGIEUSE_NECK, [side * half, -height])),
    );
  const shape = patch(seam(-1), seam(1).toReversed());
  const shade = (1 + cos(angle)) * 0.03;
  return (
    <g>
      <path d={shape} transform="translate(2 2.5)" fill={darken(colour, 0.7)} fill-opacity={0.3} />
      <path d={shape} fill={wallFill(darken(lit(colour, 0.4), shade))} />
      <path
        d={[-0.5, 0.1, 0.65].map((side) => taper(seam(side), 2.2)).join("")}
        fill={darken(colour, 0.22)}
        fill-opacity={0.7}
      />
      <path
        d={[-0.75, -0.2, 0.38].map((side) => taper(seam(side), 1.6)).join("")}
        fill={lit(colour, 0.85)}
      />
    </g>
  );
}

type Props = { variant: number; colour?: string; icing?: string; collar?: string };

/** Standing on the origin with its shadow, 200 wide. */
export const Religieuse = stamp(({ variant, colour, icing, collar }: Props) => {
  const flames = times(FLAMES, (index) => {
    const angle = 96 + (index * 360) / FLAMES;
    return { at: onEllipse(50, angle), art: collar && <Flame angle={angle} colour={collar} /> };
  });
  const head = (
    <Puff at={HEAD} scale={HEAD_SCALE} variant={variant + 1} colour={colour} icing={icing} />
  );
  return (
    <g>
      <Puff variant={variant} colour={colour} icing={icing} />
      {backToFront([...flames, { at: [0, -2] as const, art: head }]).map(({ art }) => art)}
      {collar && <Rosette at={TOPKNOT} scale={0.46} colour={lit(collar, 0.3)} />}
    </g>
  );
});
