import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";
import { MarzipanRose } from "./marzipan-rose";

/** The first layer is the bud, and each other one a row of petals. */
export default batchOf({
  columns: 3,
  rows: 2,
  drawPiece: (layers) => {
    const [{ colour }] = splitBody(layers, "rose");
    const rose = roundPiece(
      <MarzipanRose colour={colour} lean={16} facing={0} rows={layers.length - 1} />,
      125,
      70,
    );
    return { ...rose, workPoint: [14, 4] };
  },
});
