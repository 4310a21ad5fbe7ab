import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { LyingPansy } from "./pansy";
import { roundPiece } from "./piece";

export default batchOf({
  columns: 3,
  rows: 2,
  drawPiece: (layers, variant) => {
    const art = (
      <g>
        <path d="M0 0Q70 60 124 44" fill="none" stroke={COLOURS.vert} stroke-width={6} />
        <LyingPansy variant={variant} isSugared={layers.some(({ name }) => name === "sucre")} />
      </g>
    );
    return { ...roundPiece(art, 100, 16), workPoint: [88, 44] };
  },
});
