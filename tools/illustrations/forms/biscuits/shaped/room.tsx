import type { VNode } from "preact";

/** A filter's box leaves out the width of strokes. This widens it to a whole piped biscuit. */
export function Room(): VNode {
  return <rect x={-135} y={-115} width={270} height={215} fill-opacity={0} />;
}
