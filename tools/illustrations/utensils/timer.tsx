import type { VNode } from "preact";
import { ARROW_RED } from "../kit/arrow";
import { At } from "../kit/at";
import { dim } from "../kit/colour";
import { Gloss, Shadow } from "../kit/light";
import { type Point, polar, sample, times } from "../kit/maths";
import { Numerals } from "../kit/numerals";
import { metalFill, radial, STEEL } from "../kit/paint";
import { curve, line } from "../kit/paths";
import { enamelFill } from "../places/enamel";

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const RADIUS = 104;
const SCALE_RADIUS = 72;
const FACE = radial(
  [
    [0.75, "#fffdf8"],
    [1, "#ddd5c8"],
  ],
  [0.54, 0.55],
  0.56,
);
const TICKS = times(12, (index) =>
  line([polar(SCALE_RADIUS - 4, index * 30), polar(SCALE_RADIUS + 5, index * 30)]),
).join("");

/** The large figure, and the unit under it. */
function readingOf(seconds: number): [string, string] {
  if (seconds < 2 * MINUTE && seconds !== MINUTE) return [`${seconds}`, "s"];
  if (seconds < HOUR) return [`${Math.round(seconds / MINUTE)}`, "min"];
  const [hours, minutes] = [Math.floor(seconds / HOUR), Math.round((seconds % HOUR) / MINUTE)];
  return [minutes === 0 ? `${hours} h` : `${hours}h${String(minutes).padStart(2, "0")}`, ""];
}

export function durationText(seconds: number): string {
  return readingOf(seconds).join(" ").trim();
}

type Props = { seconds: number; enamel: string; at: Point };

/** A wind-up kitchen timer standing at `at`. Its dial counts minutes, or hours from an hour on. */
export function Timer({ seconds, enamel, at }: Props): VNode {
  const [figure, unit] = readingOf(seconds);
  const wound = Math.min(1, seconds / (seconds < HOUR ? HOUR : 12 * HOUR));
  return (
    <At at={at} scale={0.9}>
      <Shadow at={[8, -4]} rx={96} ry={28} />
      <path d="M-48-30-62-2M54-30 68-2" stroke={dim(STEEL, 0.3)} stroke-width={15} />
      <At at={[0, -RADIUS - 6]}>
        <rect x={-18} y={-RADIUS - 27} width={46} height={34} rx={9} fill={metalFill()} />
        <circle cx={9} cy={-8} r={RADIUS} fill={dim(enamel, 0.32)} />
        <circle r={RADIUS} fill={enamelFill(enamel, 45)} />
        <circle r={86} fill={FACE} stroke={metalFill(STEEL, 45)} stroke-width={6} />
        <path
          d={curve(sample(20, (share) => polar(SCALE_RADIUS, share * wound * 360 - 90)))}
          fill="none"
          stroke={ARROW_RED}
          stroke-width={11}
          stroke-linecap="butt"
        />
        <path d={TICKS} stroke="#5b4a40" stroke-opacity={0.6} stroke-width={2.5} />
        <Numerals text={figure} at={[0, unit ? -15 : 0]} height={figure.length > 3 ? 41 : 48} />
        <Numerals text={unit} at={[0, 34]} height={27} />
        <Gloss along={sample(5, (share) => polar(96, 195 + share * 60))} width={4} opacity={0.7} />
      </At>
    </At>
  );
}
