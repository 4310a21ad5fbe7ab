import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { PIN_HALF_LENGTH, PIN_RADIUS, RollingPin } from "../../../utensils/rolling-pin";
import { Motion, Palms } from "../hands";

const PIN_SCALE = 1.05;
const HANDS_APART = 290;

/** A pin lying on a point, under both palms. */
export function RollingOut({ on }: { on: Point }): VNode {
  return (
    <At at={add(on, [0, -PIN_RADIUS * 0.7])} turn={-6}>
      <Glow
        at={[14, PIN_RADIUS]}
        rx={PIN_HALF_LENGTH * 1.2}
        ry={34}
        colour={SHADOW}
        opacity={0.45}
      />
      <RollingPin scale={PIN_SCALE} />
      <Palms left={[-HANDS_APART, -98]} right={[HANDS_APART, -98]} />
      <Motion from={[0, 82]} by={[20, 96]} bothWays />
    </At>
  );
}
