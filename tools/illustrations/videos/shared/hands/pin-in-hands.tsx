import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { Palms } from "../../../scenes/handwork/hands";
import { PIN_HALF_LENGTH, PIN_RADIUS, RollingPin } from "../../../utensils/rolling-pin";

const HANDS_APART = 290;
/** Any higher, and the pin casts no shadow. */
const SHADOW_REACH = 200;

type Props = {
  on: Point;
  lift: number;
  /** How far it has rolled under the palms. */
  rolled?: number;
};

export function PinInHands({ on, lift, rolled = 0 }: Props): VNode {
  const opacity = 0.45 * Math.max(0, 1 - lift / SHADOW_REACH);
  return (
    <At at={on} turn={-5}>
      <Glow at={[14, 10]} rx={PIN_HALF_LENGTH * 1.15} ry={34} colour={SHADOW} opacity={opacity} />
      <At at={[0, -PIN_RADIUS * 0.7 - lift]}>
        <RollingPin />
        <Palms left={[-HANDS_APART, rolled - 84]} right={[HANDS_APART, rolled - 84]} />
      </At>
    </At>
  );
}
