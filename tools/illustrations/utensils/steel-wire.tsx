import type { VNode } from "preact";
import { dim, lighten } from "../kit/colour";
import { STEEL } from "../kit/paint";

/** Steel wire or rod along a path. */
export function SteelWire({ d, width }: { d: string; width: number }): VNode {
  const shift = (share: number): string => `translate(${-width * share} ${-width * share})`;
  return (
    <g fill="none">
      <path d={d} stroke={dim(STEEL, 0.42)} stroke-width={width} />
      <path d={d} transform={shift(0.08)} stroke={STEEL} stroke-width={width * 0.66} />
      <path
        d={d}
        transform={shift(0.16)}
        stroke={lighten(STEEL, 0.85)}
        stroke-width={width * 0.26}
      />
    </g>
  );
}
