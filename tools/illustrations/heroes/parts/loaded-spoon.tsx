import type { ComponentChildren, VNode } from "preact";
import { At, type Placement } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { TABLESPOON } from "../../utensils/stirrers";

type Props = Placement & {
  /** Stays upright, whatever the slant of the spoon. */
  children?: ComponentChildren;
};

const TO_HOLLOW: Point = [316, 0];

/** A spoon placed by the middle of its hollow, with what it carries. Its handle leaves to the right. */
export function LoadedSpoon({ at, turn, scale, mirror, children }: Props): VNode {
  return (
    <At at={at} scale={scale}>
      <Glow at={[10, 22]} rx={92} ry={44} colour={SHADOW} opacity={0.45} />
      <At turn={turn} mirror={mirror}>
        <At at={TO_HOLLOW}>{TABLESPOON.art}</At>
      </At>
      {children}
    </At>
  );
}
