import { leanOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";
import { MarzipanLeaf } from "./marzipan-leaf";

export default batchOf({
  columns: 3,
  rows: 3,
  drawPiece: (layers, variant) => {
    const [{ colour }] = splitBody(layers, "vert");
    const turn = leanOf(variant) / 3;
    return roundPiece(
      <MarzipanLeaf at={[-110, 0]} turn={turn} scale={1.4} colour={colour} />,
      135,
      10,
    );
  },
});
