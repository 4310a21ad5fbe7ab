import type { Figure } from "../../figure";
import { CastShadow } from "../../kit/light";
import { type Point, sin } from "../../kit/maths";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { bakeOf } from "./bake";
import { Crust } from "./crust";
import { strand } from "./silhouettes";

const TRUNK: Point[] = [
  [-50, -36],
  [160, -36],
];
const BODY = strand(TRUNK, (share) => 50 + 8 * sin(share * 180));
const HEAD = strand([[-140, -36]], () => 52);

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  const art = (
    <g>
      <CastShadow d={BODY + HEAD} height={10} opacity={0.5} />
      {[BODY, HEAD].map((d) => (
        <Crust d={d} bake={bakeOf(layers)} depth={20} paleFoot={0.7} paleFlanks />
      ))}
    </g>
  );
  const top = round(200, { halfDepth: 60, at: [0, -60] });
  return { art, footprint: round(205, { halfDepth: 110 }), height: 90, top, workPoint: [70, -50] };
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
