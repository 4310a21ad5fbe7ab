import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { leanOf, shapeOf } from "../../kit/variants";
import { ChocolateCurl } from "../../toppings/sweets/chocolate";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";

export default batchOf({
  columns: 4,
  rows: 3,
  drawPiece: (layers, variant) => {
    const [{ colour }] = splitBody(layers, "chocolat noir");
    const curls = [-22, 18].map((y, index) => (
      <At at={[y * 0.6, y]} turn={leanOf(variant + index * 3) / 2}>
        <Shadow at={[0, 14]} rx={60} ry={14} />
        <ChocolateCurl shape={shapeOf(variant + index)} colour={colour} scale={1.5} />
      </At>
    ));
    return roundPiece(<g>{curls}</g>, 80, 30);
  },
});
