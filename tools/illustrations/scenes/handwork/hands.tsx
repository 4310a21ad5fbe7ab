import type { ComponentProps, VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import type { Placement } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { Hand } from "../../kit/hand";
import type { PoseName } from "../../kit/hand-poses";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { add, heading, sample, scaled } from "../../kit/maths";
import { GlovedHand } from "../../utensils/gloved-hand";
import { Wielding } from "../../utensils/tool";

type HandProps = Placement & { pose: PoseName; at: Point; isGloved?: boolean };

/** A hand with the soft shadow that it casts on what it touches. */
export function Touching({ at, scale = 0.9, isGloved, ...hand }: HandProps): VNode {
  const Drawn = isGloved ? GlovedHand : Hand;
  const isPalmDown = hand.pose === "flat" || hand.pose === "fist";
  const reach = (isPalmDown ? 130 : 58) * scale;
  return (
    <g>
      <Glow
        at={add(at, [10, reach * 0.25])}
        rx={reach}
        ry={reach * (isPalmDown ? 0.9 : 0.45)}
        colour={SHADOW}
        opacity={0.24}
      />
      <Drawn at={at} scale={scale} {...hand} />
    </g>
  );
}

type PairProps = { pose: PoseName; left: Point; right: Point; turn?: number; isGloved?: boolean };

/** Two hands that mirror each other, one from each side. */
export function BothHands({ left, right, turn = 0, ...hand }: PairProps): VNode {
  return (
    <g>
      <Touching {...hand} at={left} turn={-turn} mirror />
      <Touching {...hand} at={right} turn={turn} />
    </g>
  );
}

/** The two palms of a cook who stands across the table, thumbs inwards. */
export function Palms({ left, right }: { left: Point; right: Point }): VNode {
  const slant = heading(left, right);
  return (
    <g>
      <Touching pose="flat" at={left} turn={slant - 97} scale={0.82} />
      <Touching pose="flat" at={right} turn={slant + 97} scale={0.82} mirror />
    </g>
  );
}

type MotionProps = { from: Point; by: Point; bow?: number; bothWays?: boolean };

/** An arrow from a point, which `bow` bends upwards. */
export function Motion({ from, by, bow = 0, bothWays }: MotionProps): VNode {
  const path = sample(7, (share) =>
    add(add(from, scaled(by, share)), [0, -4 * bow * share * (1 - share)]),
  );
  return <Arrow along={path} bothWays={bothWays} />;
}

/** A tool in a hand, with its shadow on the work. */
export function Working(props: ComponentProps<typeof Wielding>): VNode {
  return (
    <g>
      <Glow at={add(props.on, [56, 10])} rx={110} ry={22} colour={SHADOW} opacity={0.24} />
      <Wielding {...props} />
    </g>
  );
}
