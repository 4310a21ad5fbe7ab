import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { Numerals } from "../../../kit/numerals";

const GREEN = "#3d7d54";
const CORNER: Point = [-370, -280];

type SignProps = {
  at?: Point;
  /** From hidden at 0 to full size at 1. */
  shown?: number;
};

/** A time, a temperature or a count. */
export function Tag({ text, at = CORNER, shown = 1 }: SignProps & { text: string }): VNode | null {
  if (shown <= 0.01) return null;
  const width = 56 + text.length * 28;
  const pill = { x: -width / 2, width, height: 84, rx: 42 };
  return (
    <At at={at} scale={shown}>
      <rect {...pill} y={-37} fill={SHADOW} fill-opacity={0.18} />
      <rect {...pill} y={-42} fill="#ffffff" />
      <Numerals text={text} at={[0, 0]} height={42} />
    </At>
  );
}

/** Marks the sign of success. */
export function Tick({ at = CORNER, shown = 1 }: SignProps): VNode | null {
  if (shown <= 0.01) return null;
  return (
    <At at={at} scale={shown}>
      <circle r={50} fill={GREEN} stroke="#ffffff" stroke-width={7} />
      <path d="M-23 2-7 18 24-17" fill="none" stroke="#ffffff" stroke-width={11} />
    </At>
  );
}
