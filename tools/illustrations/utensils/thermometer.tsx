import type { VNode } from "preact";
import { ARROW_RED } from "../kit/arrow";
import { At } from "../kit/at";
import { dim, SHADOW } from "../kit/colour";
import { Shadow } from "../kit/light";
import { add, type Point, polar, times } from "../kit/maths";
import { Numerals } from "../kit/numerals";
import { linear, metalFill, STEEL } from "../kit/paint";
import { line } from "../kit/paths";
import { enamelFill } from "../places/enamel";
import { SteelWire } from "./steel-wire";

const CASE = "#f1eee8";
const SCREEN = linear(
  [
    [0, "#b9c6b6"],
    [0.2, "#dbe5d5"],
    [1, "#e8efe2"],
  ],
  90,
);
const DIGITS = "#2f3a34";
const LEAN = 14;

function Screen({ celsius, at }: { celsius: number; at: Point }): VNode {
  return (
    <At at={at}>
      <rect
        x={-86}
        y={-36}
        width={172}
        height={72}
        rx={13}
        fill={SCREEN}
        stroke={DIGITS}
        stroke-opacity={0.4}
        stroke-width={2}
      />
      <Numerals text={degreesText(celsius)} at={[0, 0]} height={39} colour={DIGITS} />
    </At>
  );
}

export function degreesText(celsius: number): string {
  return `${Math.round(celsius)} °C`;
}

type ProbeProps = { celsius: number; tip: Point; length?: number };

/** Its point is sunk at `tip`, and it leans to the right. */
export function Probe({ celsius, tip, length = 230 }: ProbeProps): VNode {
  return (
    <g>
      <ellipse
        cx={tip[0]}
        cy={tip[1] + 2}
        rx={20}
        ry={8}
        fill={SHADOW}
        fill-opacity={0.16}
        stroke="#ffffff"
        stroke-opacity={0.4}
        stroke-width={2}
      />
      <At at={add(tip, polar(length, LEAN - 90))} turn={LEAN}>
        <SteelWire d={`M0 0V${length}`} width={10} />
        <path d="M-24 46H24L11 92H-11Z" fill={metalFill(STEEL)} />
        <rect x={-100} y={-47} width={208} height={108} rx={30} fill={dim(ARROW_RED, 0.4)} />
        <rect x={-104} y={-54} width={208} height={108} rx={30} fill={enamelFill(ARROW_RED, 70)} />
        <Screen celsius={celsius} at={[0, 0]} />
      </At>
    </g>
  );
}

/** Stands on the table at `at`, and reads the air. */
export function RoomThermometer({ celsius, at }: { celsius: number; at: Point }): VNode {
  const ticks = times(8, (index) =>
    line([
      [14, -132 - index * 16],
      [index % 2 === 0 ? 40 : 28, -132 - index * 16],
    ]),
  );
  return (
    <At at={at} scale={0.78}>
      <Shadow rx={108} ry={26} />
      <rect x={-90} y={-282} width={200} height={280} rx={34} fill={dim(CASE, 0.3)} />
      <rect
        x={-100}
        y={-278}
        width={200}
        height={280}
        rx={34}
        fill={linear(
          [
            [0, "#ffffff"],
            [1, dim(CASE, 0.08)],
          ],
          40,
        )}
      />
      <path d={ticks.join("")} stroke={DIGITS} stroke-opacity={0.6} stroke-width={3} />
      <path d="M-14-120V-248" stroke={dim(CASE, 0.18)} stroke-width={20} />
      <path d={`M-14-120v${-celsius * 3.6}`} stroke={ARROW_RED} stroke-width={11} />
      <circle cx={-14} cy={-118} r={18} fill={enamelFill(ARROW_RED, 40)} />
      <Screen celsius={celsius} at={[0, -52]} />
    </At>
  );
}
