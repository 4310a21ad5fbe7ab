import type { VNode } from "preact";
import type { Point } from "../../kit/maths";
import { circle, shifted, turned } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { strewnOver } from "../../kit/silhouettes";

export type CutFruit = { flesh: string; skin: string };

export const CUT_ALMOND: CutFruit = { flesh: "#f8ecd0", skin: "#a8672f" };
export const CUT_RAISIN: CutFruit = { flesh: "#5e2c20", skin: "#3a1814" };
export const CUT_PEEL: CutFruit = { flesh: "#ee9a2c", skin: "#cf7018" };
export const CUT_FIG: CutFruit = { flesh: "#b9773a", skin: "#4c2418" };
export const WHOLE_ALMOND: CutFruit = { flesh: "#94552a", skin: "#7c421e" };

type Props = {
  outline: readonly Point[];
  fruits: readonly [CutFruit, ...CutFruit[]];
  /** The half-length of the largest piece. */
  size: number;
  spacing: number;
};

/** Fruit and nuts sliced through, to set in a `CrumbFace`. */
export function Mosaic({ outline, fruits, size, spacing }: Props): VNode {
  const random = seeded(outline.length + size);
  return (
    <g>
      {strewnOver(outline, spacing ** 2).map((at, index) => {
        const { flesh, skin } = random.pick(fruits);
        const radius = size * random.between(0.55, 1);
        const piece = wobble(circle(radius, 7), radius * 0.22, index).map(
          ([x, y]): Point => [x, y * 0.62],
        );
        return (
          <path
            d={blob(shifted(turned(piece, random.around(70)), at))}
            fill={topFill(flesh)}
            stroke={skin}
            stroke-width={2}
          />
        );
      })}
    </g>
  );
}
