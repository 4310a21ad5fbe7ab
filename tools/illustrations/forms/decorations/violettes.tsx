import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { hasLayer } from "../layers";
import { LyingPansy } from "./pansy";

export default batchOf({
  columns: 3,
  rows: 2,
  drawPiece: (layers, variant) => {
    const art = (
      <g>
        <path d="M0 0Q70 60 124 44" fill="none" stroke={COLOURS.vert} stroke-width={6} />
        <LyingPansy variant={variant} isSugared={hasLayer(layers, "sucre")} />
      </g>
    );
    return { ...roundPiece(art, 100, 16), workPoint: [88, 44] };
  },
});
