import type { VNode } from "preact";
import { tuileOf } from "../../../forms/petits-fours/tuiles";
import { SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { add, heading, ORIGIN, type Point, polar } from "../../../kit/maths";
import { onEllipse } from "../../../kit/projection";
import { offsetSpatula } from "../../../utensils/palette-knife";
import { RollingPin } from "../../../utensils/rolling-pin";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";

const PIN_CENTRE: Point = [500, 450];
const FACING = -40;
const PIN_TURN = heading(ORIGIN, onEllipse(1, FACING));
/** How far along the pin each tuile lies. */
const DRAPED = [-240, 60];

function spotAt(reach: number): Point {
  return add(PIN_CENTRE, polar(reach, PIN_TURN));
}

/** Hot tuiles take their curve over a rolling pin. */
export function Draping({ subject }: SceneProps): VNode {
  const Tuile = tuileOf(subject?.layers ?? []);
  return (
    <g>
      <Glow at={add(PIN_CENTRE, [20, 56])} rx={580} ry={56} turn={PIN_TURN} colour={SHADOW} />
      <RollingPin at={PIN_CENTRE} turn={PIN_TURN} scale={1.2} />
      <Wielding tool={offsetSpatula()} on={add(spotAt(Math.max(...DRAPED)), [30, 30])} slant={4} />
      {DRAPED.map((reach) => (
        <Tuile at={add(spotAt(reach), [6, 24])} facing={FACING} scale={1.5} />
      ))}
    </g>
  );
}
