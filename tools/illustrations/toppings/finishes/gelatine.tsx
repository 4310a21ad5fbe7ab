import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { times } from "../../kit/maths";
import { clip, linear } from "../../kit/paint";
import { narrowerHalf, pointOn } from "../../kit/surface";
import type { OverProps, Topping } from "../topping";

/** The radius of a surface on which a leaf has its natural size. */
const ROOM = 270;
const LEAF = "M-150-46C-90-66-40-30 20-44S110-62 150-46L146 44C100 28 60 44 14 48S-90 26-154 46Z";
const DIAMONDS = times(12, (index) => `M${index * 38 - 250}-70l110 140m0-140l-110 140`).join("");
const AMBER = "#d8b96a";

/** The diamonds are the mark of the net that it was dried on. */
export const GelatineLeaf = stamp(() => (
  <g stroke={AMBER} stroke-width={2}>
    <path
      d={LEAF}
      fill={linear([
        [0, "#f3e2ac", 0.55],
        [0.3, "#fffaf0", 0.8],
        [0.55, "#eed896", 0.55],
        [1, "#f8edc8", 0.8],
      ])}
    />
    <path d={DIAMONDS} clip-path={clip(LEAF)} stroke-opacity={0.6} />
  </g>
));

/** Two softened leaves, about to melt in. */
function Over({ surface }: OverProps): VNode {
  const scale = narrowerHalf(surface) / ROOM;
  return (
    <g fill-opacity={0.66}>
      <GelatineLeaf at={pointOn(surface, [-0.3, -0.16])} turn={-14} scale={scale} />
      <GelatineLeaf at={pointOn(surface, [-0.2, 0.4])} turn={8} scale={scale} />
    </g>
  );
}

export default { colour: AMBER, height: 0, Over } satisfies Topping;
