import type { VNode } from "preact";
import { Volume } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { blended } from "../../kit/outlines";
import { linear } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { type Seed, seeded } from "../../kit/random";
import { type Bake, isRaw, shadeOf, toneOf } from "./bake";

/** Slivers of uneven length and width along a line, as path data: the gaps between two leaves. */
export function slivers(line: readonly Point[], width: number, seed: Seed): string {
  const random = seeded(seed);
  let path = "";
  let start = Math.floor(random.between(0, 3));
  while (start < line.length - 3) {
    const end = start + Math.round(random.between(3, 7));
    path += taper(line.slice(start, end), width * random.between(0.25, 1));
    start = end + Math.round(random.between(-1, 2));
  }
  return path;
}

type Props = {
  /** The outlines of the first leaf and of the last, point for point. */
  from: readonly Point[];
  to: readonly Point[];
  leaves: number;
  bake: Bake;
  /** The widest gap that opens between two leaves in the oven. */
  gap?: number;
};

/** The cut edge of a laminated dough: thin leaves, each lying on the one before. */
export function Lamination({ from, to, leaves, bake, gap = 4 }: Props): VNode {
  const shade = shadeOf(bake);
  const hollow = isRaw(bake) ? shade : toneOf(bake, 0.92);
  const opening = isRaw(bake) ? gap * 0.5 : gap;
  const random = seeded(leaves);
  return (
    <Volume depth={16} shade={shade} shadeOpacity={0.36} lightOpacity={0}>
      {times(leaves, (leaf) => {
        const edge = wobble(blended(from, to, leaf / leaves), opening * 0.36, leaf);
        const exposure = random.between(0.06, 0.3);
        const fill = linear(
          [
            [0, toneOf(bake, exposure + 0.3)],
            [0.45, toneOf(bake, exposure + 0.08)],
            [1, toneOf(bake, exposure)],
          ],
          90,
        );
        return (
          <g>
            <path d={slivers(edge, opening * 2, leaf)} fill={hollow} fill-opacity={0.85} />
            <path
              d={blob(edge)}
              fill="none"
              stroke={hollow}
              stroke-opacity={0.4}
              stroke-width={3.4}
            />
            <path
              d={blob(edge)}
              fill={fill}
              stroke={toneOf(bake, 0)}
              stroke-opacity={0.7}
              stroke-width={1.1}
            />
          </g>
        );
      })}
    </Volume>
  );
}
