import type { VNode } from "preact";
import { filter } from "./light";
import { lerp } from "./maths";
import { TILT } from "./projection";

type Props = {
  d: string;
  colour: string;
  /** About the width of one patch. */
  size: number;
  /** From a few patches at 0 to nearly everywhere at 1. */
  cover?: number;
  /** 3 melts the patches together, and 10 gives them edges. */
  sharpness?: number;
  opacity?: number;
};

/** The uneven colour that an oven leaves on a level shape. A filter, which costs by area. */
export function Mottle({ d, colour, size, cover = 0.5, sharpness = 3, opacity = 1 }: Props): VNode {
  const offset = 0.5 - sharpness * lerp(0.75, 0.25, cover);
  const patches = (
    <>
      <feTurbulence
        type="fractalNoise"
        baseFrequency={`${1 / size} ${1 / (size * TILT)}`}
        numOctaves={3}
        seed={size}
      />
      <feColorMatrix
        values={`0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${sharpness} ${offset}`}
        result="patches"
      />
      <feComposite in="SourceGraphic" in2="patches" operator="in" />
    </>
  );
  return <path d={d} fill={colour} fill-opacity={opacity} filter={filter(0.02, patches)} />;
}
