import { shapeOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { Mushroom } from "./mushroom";

export default batchOf({
  columns: 4,
  rows: 2,
  drawPiece: (_, variant) =>
    roundPiece(<Mushroom at={[0, 40]} shape={shapeOf(variant)} scale={0.92} />, 90, 130),
});
