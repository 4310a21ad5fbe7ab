import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, along, lerp, type Point, sample, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { dot, edgesOf, patch, taper } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { depthOf } from "./wet";

type Props = { from: Point; to: Point; colour: string; width?: number };

/** The curve of anything that slides off a lip. */
export function fallOf(from: Point, to: Point): Point[] {
  return sample(12, (share) => [
    lerp(from[0], to[0], share * (2 - share)),
    lerp(from[1], to[1], share ** 1.5),
  ]);
}

function bandOf(spine: readonly Point[], widthAt: (share: number) => number): string {
  const [left, right] = edgesOf(spine, widthAt);
  return patch(left, right.toReversed());
}

export function Stream({ from, to, colour, width = 38 }: Props): VNode {
  const spine = fallOf(from, to);
  const band = bandOf(
    spine,
    (share) => width * (lerp(1, 0.5, Math.sqrt(share)) + 0.5 * share ** 14),
  );
  const rings = [1.1, 1.8]
    .map((radius) => taper(arc(width * radius, -50, 230, to), width * 0.14))
    .join("");
  return (
    <g>
      <path d={rings} transform="translate(1 4)" fill={depthOf(colour, 0.25)} fill-opacity={0.4} />
      <path d={rings} fill={lit(colour, 0.45)} fill-opacity={0.8} />
      <path d={band} transform="translate(4 1)" fill={depthOf(colour, 0.18)} />
      <path d={band} fill={colour} />
      <path d={dot(to, width * 0.72, width * 0.3)} fill={colour} />
      <Gloss along={shifted(spine, [-width * 0.12, -2])} width={width * 0.1} opacity={0.7} />
    </g>
  );
}

type DustProps = Props & { /** Its width where it lands. */ spread: number };

/** Falling powder: a veil that breaks up into grains. */
export function Dust({ from, to, colour, width = 40, spread }: DustProps): VNode {
  const spine = fallOf(from, to);
  const random = seeded("dust");
  const grains = times(Math.round(spread * 2.6), () => {
    const share = Math.sqrt(random.between(0, 1));
    const stray = (random.around(0.4) + random.around(0.3)) * lerp(width, spread, share);
    const size = random.between(0.9, 2.3);
    return dot(add(along(spine, share), [stray, random.around(8)]), size, size * 1.4);
  }).join("");
  return (
    <g>
      <Glow at={to} rx={spread * 0.9} colour={lit(colour, 0.4)} opacity={0.45} />
      {[1, 0.7, 0.4].map((breadth) => (
        <path
          d={bandOf(spine, (share) => lerp(width, spread, share) * breadth)}
          fill={linear(
            [
              [0, colour, Math.min(1, 110 / width)],
              [0.8, colour, Math.min(0.5, 40 / width)],
              [1, colour, 0],
            ],
            90,
          )}
        />
      ))}
      <path d={grains} transform="translate(1 1)" fill={darken(colour, 0.25)} fill-opacity={0.4} />
      <path d={grains} fill={lit(colour, 0.4)} />
    </g>
  );
}
