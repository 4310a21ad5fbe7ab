import type { VNode } from "preact";
import { At } from "../../kit/at";
import { dim, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { lerp, polar, sample, times } from "../../kit/maths";
import { Numerals } from "../../kit/numerals";
import { metalFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import type { StepPicture } from "../../picture";
import { degreesText } from "../../utensils/thermometer";
import { durationText } from "../../utensils/timer";

export const TRIM = "#cfae6c";
const AMBER = "#ffc061";
const HOTTEST_CELSIUS = 280;
const KNOB_SWEEP = 135;

function Knob({ x, share }: { x: number; share: number }): VNode {
  const angleAt = (position: number): number => lerp(-KNOB_SWEEP, KNOB_SWEEP, position);
  return (
    <At at={[x, 0]}>
      <path
        d={sample(9, (mark) => dot(polar(48, angleAt(mark) - 90), 2.6)).join("")}
        fill="#ffffff"
        fill-opacity={0.75}
      />
      <circle cx={4} cy={6} r={37} fill={SHADOW} fill-opacity={0.35} />
      <circle r={36} fill={metalFill(TRIM, 45)} />
      <At turn={angleAt(share)}>
        <rect x={-8} y={-33} width={16} height={66} rx={8} fill={dim(TRIM, 0.55)} />
        <path d="M0-27V-12" stroke="#ffffff" stroke-width={4} />
      </At>
    </At>
  );
}

/** The signs printed on every oven: a fan, or a bar above and a bar below. */
function ModeSign({ mode }: { mode: "fan" | "static" }): VNode {
  return (
    <g fill="none" stroke={AMBER} stroke-width={4}>
      <rect x={-29} y={-29} width={58} height={58} rx={9} />
      {mode === "static" ? (
        <path d="M-16-16H16M-16 16H16" stroke-width={6} />
      ) : (
        times(3, (index) => (
          <path
            d="M0 0C-14-12-9-22 0-22S11-12 0 0Z"
            transform={`rotate(${index * 120})`}
            fill={AMBER}
            stroke="none"
          />
        ))
      )}
    </g>
  );
}

/** Two knobs and a display of the step's mode, temperature and time, centred on the origin. */
export function ControlPanel({
  step: { celsius, ovenMode, seconds },
}: {
  step: StepPicture;
}): VNode {
  const readouts = [
    ovenMode && { width: 96, art: <ModeSign mode={ovenMode} /> },
    celsius !== null && {
      width: 240,
      art: <Numerals text={degreesText(celsius)} at={[0, 0]} height={48} colour={AMBER} />,
    },
    seconds !== null && {
      width: 216,
      art: <Numerals text={durationText(seconds)} at={[0, 2]} height={40} colour="#fdf3e0" />,
    },
  ].flatMap((readout) => readout || []);
  const widthOf = (count: number): number =>
    readouts.slice(0, count).reduce((sum, { width }) => sum + width, 0);
  const half = widthOf(readouts.length) / 2;
  return (
    <g>
      <rect
        x={-half - 10}
        y={-45}
        width={2 * half + 20}
        height={90}
        rx={16}
        fill="#211b1c"
        stroke={metalFill(TRIM)}
        stroke-width={5}
      />
      <Glow rx={half} ry={42} colour={AMBER} opacity={0.12} />
      {readouts.map(({ width, art }, index) => (
        <At at={[widthOf(index) + width / 2 - half, 0]}>{art}</At>
      ))}
      <Knob x={-half - 106} share={ovenMode === "fan" ? 0.625 : 0.375} />
      <Knob x={half + 106} share={(celsius ?? 0) / HOTTEST_CELSIUS} />
    </g>
  );
}
