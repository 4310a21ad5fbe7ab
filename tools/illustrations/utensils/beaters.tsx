import type { VNode } from "preact";
import { metalFill } from "../kit/paint";
import { SteelWire } from "./steel-wire";

const BALLOON = [112, 84, 50, 16]
  .map(
    (bulge) =>
      `M${-bulge * 0.3} 34C${-bulge * 1.3} 80 ${-bulge * 1.2} 210 0 240C${bulge * 1.2} 210 ${bulge * 1.3} 80 ${bulge * 0.3} 34`,
  )
  .join("");

const BEATERS = {
  whisk: { d: BALLOON, width: 5 },
  paddle: {
    d: "M0 20V240M0 52C-70 56-112 70-106 116-98 180-50 230 0 240 50 230 98 180 106 116 112 70 70 56 0 52M0 104-94 150M0 104 94 150",
    width: 17,
  },
  hook: { d: "M0 20V52C0 80 78 72 78 116 78 160-70 140-66 196-62 226-20 236 10 236", width: 25 },
};

export type BeaterName = keyof typeof BEATERS;

/** A stand mixer's attachment, hanging from the origin. */
export function Beater({ name }: { name: BeaterName }): VNode {
  return (
    <g>
      <SteelWire {...BEATERS[name]} />
      <path d="M-18 0H18V18L40 26V38Q0 52-40 38V26L-18 18Z" fill={metalFill()} />
    </g>
  );
}
