import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import { add, lerp, type Point, sample, sin, times, towards } from "../../../kit/maths";
import { linear, lit } from "../../../kit/paint";
import { curve, edgesOf, patch, taper } from "../../../kit/paths";
import { route } from "../motion/lines";

const ROOT_WIDTH = 78;

type RibbonProps = { from: Point; to: Point; width: number; colour: string; time: number };

/** A thick mixture that falls from a tool in one unbroken band. */
export function Ribbon({ from, to, width, colour, time }: RibbonProps): VNode | null {
  if (to[1] - from[1] < 40) return null;
  const ripple = (share: number): number => sin(share * 300 - time * 4000);
  const spine = sample(12, (share) =>
    add(towards(from, to, share), [0.12 * width * share * ripple(share), 0]),
  );
  const sides = (breadth: number): [Point[], Point[]] =>
    edgesOf(
      spine,
      (share) => breadth * lerp(width * (1 + 0.1 * ripple(share)), ROOT_WIDTH, (1 - share) ** 2.5),
    );
  const [right, left] = sides(1);
  const [shaded, glossy] = sides(0.45);
  const band = patch(right, left.toReversed());
  return (
    <g>
      <path d={band} transform="translate(5 0)" fill={darken(colour, 0.26)} />
      <path
        d={band}
        fill={linear([
          [0, darken(colour, 0.1)],
          [0.35, lit(colour, 0.3)],
          [1, darken(colour, 0.08)],
        ])}
      />
      <path d={taper(shaded, width * 0.14)} fill={darken(colour, 0.18)} fill-opacity={0.5} />
      <Gloss along={glossy} width={4} opacity={0.75} />
    </g>
  );
}

type TrailProps = { along: readonly Point[]; width: number; colour: string };

/** A cord of the mixture that rests on its own surface. */
export function Trail({ along, width, colour }: TrailProps): VNode {
  const cord = curve(along);
  return (
    <g fill="none">
      <path
        d={cord}
        transform="translate(4 9)"
        stroke={darken(colour, 0.3)}
        stroke-opacity={0.25}
        stroke-width={width + 7}
      />
      <path
        d={cord}
        transform="translate(1 4)"
        stroke={darken(colour, 0.17)}
        stroke-width={width}
      />
      <path d={cord} stroke={lit(colour, 0.14)} stroke-width={width * 0.88} />
      <path
        d={cord}
        transform={`translate(-2 ${-width * 0.18})`}
        stroke={lit(colour, 0.55)}
        stroke-width={width * 0.22}
      />
    </g>
  );
}

type FoldsProps = {
  at: Point;
  colour: string;
  /** The last may be part-way down. */
  count: number;
};

const FOLD_HEIGHT = 15;

/** The pleats that a ribbon stacks where it lands. */
export function Folds({ at, colour, count }: FoldsProps): VNode {
  return (
    <At at={at}>
      {times(Math.ceil(count), (index) => {
        const reach = 24 + 36 * Math.sqrt(count - index);
        const [x, y] = [index % 2 === 0 ? -11 : 11, -index * FOLD_HEIGHT];
        return (
          <Trail
            along={route([x - reach, y - x / 3], [x + reach, y + x / 3], -12)}
            width={26}
            colour={colour}
          />
        );
      })}
    </At>
  );
}
