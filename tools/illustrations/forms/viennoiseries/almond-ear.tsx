import type { VNode } from "preact";
import { add, heading, type Point, polar, sample, towards } from "../../kit/maths";
import { Almond } from "../../toppings/nuts/almond";

/** Blanched almonds set in pairs, like an ear of wheat. */
export function AlmondEar({ from, to }: { from: Point; to: Point }): VNode {
  const direction = heading(from, to);
  return (
    <g>
      {sample(6, (share) =>
        [-1, 1].map((side) => (
          <Almond
            at={add(towards(from, to, share), polar(23, direction + side * 90))}
            turn={direction + side * 24}
            scale={0.86}
            shape={side + 1}
            blanched
          />
        )),
      )}
    </g>
  );
}
