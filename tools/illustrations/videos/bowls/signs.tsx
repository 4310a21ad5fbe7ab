import type { ComponentChildren, VNode } from "preact";
import { Arrow } from "../../kit/arrow";
import { At } from "../../kit/at";
import { dim, lighten, SHADOW } from "../../kit/colour";
import { lerp, type Point, sample, scaled } from "../../kit/maths";
import { Numerals } from "../../kit/numerals";
import { radial } from "../../kit/paint";
import type { Palette } from "../../kit/palette";
import { HEIGHT, WIDTH } from "../../kit/svg";
import { type Gesture, phase } from "../gesture";

const GREEN = "#3d7d54";
const CORNER: Point = [-370, -280];

/** 1 between two times and 0 outside them, with a short ease at each end. */
export function during(time: number, start: number, end: number, ease = 0.04): number {
  return phase(time, start, start + ease) - phase(time, end - ease, end);
}

type OrbitProps = { path(degrees: number): Point; angle: number; opacity?: number };

/** An arrow that runs round a closed path, just ahead of the tool. */
export function Orbit({ path, angle, opacity = 1 }: OrbitProps): VNode | null {
  if (opacity <= 0) return null;
  return <Arrow along={sample(14, (share) => path(angle - 80 + share * 120))} opacity={opacity} />;
}

type SignProps = { at?: Point /** From hidden at 0 to full size at 1. */; shown?: number };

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

const CLOSEST = 1.5;

/** From `start`, the camera closes in on the sign of success, around a point of the picture. */
export function closingIn(Frame: Gesture["Frame"], start: number, pivot: Point): Gesture["Frame"] {
  return ({ time, palette }) => {
    const zoom = lerp(1, CLOSEST, phase(time, start, start + 0.1));
    return (
      <g>
        <At at={scaled(pivot, 1 - zoom)} scale={zoom}>
          <Frame time={time} palette={palette} />
        </At>
        <Tick at={[140, 180]} shown={phase(time, start + 0.1, start + 0.14)} />
      </g>
    );
  };
}

/** A dark ground, against which something pale is examined. Its origin is the picture's middle. */
export function CloseUp({
  palette,
  children,
}: {
  palette: Palette;
  children: ComponentChildren;
}): VNode {
  const ground = radial(
    [
      [0, lighten(palette.enamel, 0.18)],
      [1, dim(palette.enamel, 0.4)],
    ],
    [0.4, 0.4],
    0.8,
  );
  return (
    <g>
      <rect width={WIDTH} height={HEIGHT} fill={ground} />
      <At at={[WIDTH / 2, HEIGHT / 2]}>{children}</At>
    </g>
  );
}
