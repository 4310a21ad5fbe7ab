import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, sin } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { strand } from "../../kit/silhouettes";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { type DrawnLayer, isApplied } from "../layers";
import { type BakeProps, bakeOf } from "./bake";
import { Crust } from "./crust";
import { garnished } from "./garnished";

const SPINE: Point[] = [
  [-220, -4],
  [0, -62],
  [220, -88],
];
export const CREST: Point[] = [
  [-190, -32],
  [-10, -140],
  [190, -104],
];

type Girths = { tip: number; belly: number };
export type ScoredProps = BakeProps & { scored: boolean };

/** A roll that narrows to both ends, lying on the origin, 540 long. */
export function Spindle({ bake, tip, belly }: BakeProps & Girths): VNode {
  const girth = (share: number): number => lerp(tip, belly, sin(share * 180));
  return (
    <g>
      <CastShadow
        d={strand(shifted(SPINE, [0, 24]), (share) => girth(share) * 0.78)}
        height={13}
        opacity={0.5}
      />
      <Crust d={strand(SPINE, girth)} bake={bake} depth={32} paleFoot={0.9} paleFlanks />
    </g>
  );
}

export function spindlesOf(Roll: (props: ScoredProps) => VNode): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const art = <Roll bake={bakeOf(layers)} scored={isApplied(layers, "rayures")} />;
    const top = round(200, { halfDepth: 80, turn: -20, at: [0, -70], dome: 30 });
    return garnished(
      { art, footprint: round(260, { halfDepth: 140 }), height: 110, top, scale: 0.62 },
      layers,
      variant,
    );
  }
  return batchOf({ drawPiece, columns: 2, rows: 3 });
}
