import type { VNode } from "preact";
import { Flat } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { lerp, type Point, pointAt, sample, sin, towards } from "../../kit/maths";
import { rectangle, sidesOf } from "../../kit/outlines";
import { linear, lit, topFill } from "../../kit/paint";
import { wobble, xy } from "../../kit/paths";
import type { Seed } from "../../kit/random";
import { define } from "../../kit/svg";

const SLICE = 3.5;
const ALONG_A_SIDE = [0, 0.12, 0.37, 0.63, 0.88];

/** The corners of a shape, with the slightly wandering sides of something rolled by hand. */
export function handMade(corners: readonly Point[], reach: number, seed: Seed = 0): Point[] {
  const points = sidesOf(corners).flatMap(([from, to]) =>
    ALONG_A_SIDE.map((share) => towards(from, to, share)),
  );
  return wobble(points, reach, seed);
}

export function rolledRectangle(halfWidth: number, halfDepth: number, seed: Seed = 0): Point[] {
  return handMade(rectangle(halfWidth, halfDepth), Math.min(halfWidth, halfDepth) * 0.028, seed);
}

/** A closed path that rounds every corner of the outline without overshooting it. */
export function softened(outline: readonly Point[]): string {
  const middle = (index: number): string =>
    xy(towards(pointAt(outline, index), pointAt(outline, (index + 1) % outline.length), 0.5));
  const bends = outline.map((corner, index) => `Q${xy(corner)} ${middle(index)}`);
  return `M${middle(outline.length - 1)}${bends.join("")}Z`;
}

type Props = {
  /** Seen from above. */
  outline: readonly Point[];
  thickness: number;
  colour: string;
  /** How far its side swells. A cut side hardly does. */
  bulge?: number;
};

/** A flat piece of dough with its shadow. Its rounded side is a stack of thin slices. */
export function DoughSlab({ outline, thickness, colour, bulge = thickness * 0.3 }: Props): VNode {
  const shape = define(<path d={softened(outline)} />);
  const slices = sample(Math.ceil(thickness / SLICE) + 2, (share) => {
    const shade = 1.15 * (1 - share) ** 0.55;
    const paint = linear([
      [0, darken(lit(colour, 0.25), shade * 0.13)],
      [0.6, darken(colour, shade * 0.17)],
      [1, darken(colour, lerp(0.06, 0.28, shade))],
    ]);
    return (
      <Flat at={[0, -share * thickness]}>
        <use
          href={shape}
          fill={paint}
          stroke={paint}
          stroke-width={2 * bulge * Math.abs(sin(share * 180)) ** 0.6}
        />
      </Flat>
    );
  });
  return (
    <g>
      <Flat at={[2 + thickness * 0.18, 2 + thickness * 0.05]}>
        {sample(5, (share) => (
          <use
            href={shape}
            fill="none"
            stroke={SHADOW}
            stroke-opacity={0.06}
            stroke-width={lerp(3, 16 + thickness * 0.7, share)}
          />
        ))}
      </Flat>
      {slices}
      <Flat at={[0, -thickness]}>
        <use
          href={shape}
          fill={topFill(lit(colour, 0.08))}
          stroke={lit(colour, 0.45)}
          stroke-opacity={0.45}
          stroke-width={3 + bulge * 0.4}
        />
      </Flat>
    </g>
  );
}
