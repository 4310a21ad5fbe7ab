import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { radial } from "../../kit/paint";
import { seeded } from "../../kit/random";
import { type Surface, scatterOn } from "../../kit/surface";

export const Bubble = stamp(({ colour }: { colour: string }) => (
  <g>
    <ellipse cx={1} cy={1.5} rx={12} ry={6} fill={darken(colour, 0.3)} fill-opacity={0.35} />
    <path
      d="M-10 0A10 9.5 0 0 1 10 0 10 5 0 0 1-10 0Z"
      fill={radial(
        [
          [0, darken(colour, 0.08)],
          [0.65, lighten(colour, 0.12)],
          [1, lighten(colour, 0.55)],
        ],
        [0.45, 0.42],
        0.58,
      )}
    />
    <path
      d="M-6.5-3Q-5-7-1-7.4"
      fill="none"
      stroke="#ffffff"
      stroke-opacity={0.9}
      stroke-width={1.6}
    />
  </g>
));

export const BUBBLE_RADIUS = 10;

type Props = { surface: Surface; colour: string; count: number; largest: number };

/** Mostly small ones. Give the surface a hole to keep them to its edge. */
export const Bubbles = stamp(({ surface, colour, count, largest }: Props): VNode => {
  const random = seeded(count);
  return (
    <g>
      {scatterOn(surface, count, count).map(({ at }) => (
        <Bubble
          colour={colour}
          at={at}
          scale={(random.between(0.55, 1) ** 2 * largest) / BUBBLE_RADIUS}
        />
      ))}
    </g>
  );
});
