import { batchOf } from "../batch";
import { splitBody } from "../layers";
import { MarzipanRose } from "./marzipan";
import { roundPiece } from "./piece";

/** A second layer is the outer row of petals. */
export default batchOf({
  columns: 3,
  rows: 2,
  drawPiece: (layers) => {
    const [{ colour }] = splitBody(layers, "rose");
    return roundPiece(
      <MarzipanRose colour={colour} lean={16} facing={0} isOpen={layers.length > 1} />,
      140,
      70,
    );
  },
});
