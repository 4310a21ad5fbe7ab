import type { VNode } from "preact";
import { ARROW_RED } from "../../kit/arrow";
import { LIGHT } from "../../kit/colour";
import { along, type Point } from "../../kit/maths";
import { Numerals } from "../../kit/numerals";
import { dot, line } from "../../kit/paths";
import { COLD, MELTED_CHOCOLATE } from "../shared/colours";
import { drawnPart } from "../shared/motion/lines";

const HOT = ARROW_RED;
const READY = "#4f8a55";

/** The three temperatures of dark chocolate, and where each is on the curve. */
export const TEMPER = {
  melted: { celsius: 52, at: [80, 92], labelAt: [84, 46], colour: HOT },
  cooled: { celsius: 28, at: [170, 208], labelAt: [174, 254], colour: COLD },
  ready: { celsius: 32, at: [250, 164], labelAt: [250, 118], colour: READY },
} as const;

const STAGES = Object.values(TEMPER);
const CURVE: Point[] = [[26, 240], ...STAGES.map(({ at }) => at)];

/** A card that hangs from the origin. `reached` counts the temperatures passed, from 0 to 3. */
export function TemperCurve({ reached }: { reached: number }): VNode {
  const share = reached / STAGES.length;
  return (
    <g>
      <rect width={310} height={296} rx={28} fill={LIGHT} />
      <g fill="none" stroke={MELTED_CHOCOLATE} stroke-width={9}>
        <path d={line(CURVE)} stroke-opacity={0.16} />
        <path d={line(drawnPart(CURVE, share))} />
      </g>
      <path d={dot(along(CURVE, share), 15)} fill={MELTED_CHOCOLATE} />
      {STAGES.map(({ celsius, at, labelAt, colour }) => (
        <g>
          <path d={dot(at, 11)} fill={colour} />
          <Numerals text={`${celsius}°`} at={labelAt} height={38} colour={colour} />
        </g>
      ))}
    </g>
  );
}
