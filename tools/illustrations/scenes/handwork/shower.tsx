import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import type { Point } from "../../kit/maths";
import { add, lerp, sample, towards } from "../../kit/maths";
import { dot, xy } from "../../kit/paths";
import { seeded } from "../../kit/random";

type Fall = { from: Point; to: Point; spread: number; count: number; mouth?: number };

/** Where things are as they fall from an opening `mouth` wide, fanning out on the way. */
export function fallingSpots({ from, to, spread, count, mouth = 10 }: Fall): Point[] {
  const random = seeded(count);
  return sample(count, (share) =>
    add(towards(from, to, share), [random.around(lerp(mouth, spread, share)), random.around(6)]),
  );
}

/** Grains in the air, each with a shaded side so that it shows against its own kind. */
export function Shower({
  colour,
  grain,
  ...fall
}: Fall & { colour: string; grain: number }): VNode {
  const random = seeded("grains");
  const grains = fallingSpots(fall)
    .map((at) => dot(at, grain * random.between(0.5, 1.2), grain * random.between(0.5, 1.2)))
    .join("");
  return (
    <g>
      <path
        d={grains}
        transform={`translate(${xy([grain * 0.3, grain * 0.4])})`}
        fill={darken(colour, 0.35)}
        fill-opacity={0.55}
      />
      <path d={grains} fill={colour} />
    </g>
  );
}
