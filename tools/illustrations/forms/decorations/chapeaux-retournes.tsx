import { Shadow } from "../../kit/light";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { Underside } from "./mushroom";

const HEIGHT = 44;

export default batchOf({
  columns: 4,
  rows: 2,
  drawPiece: (layers) => {
    const art = (
      <g>
        <Shadow at={[0, 18]} rx={56} ry={20} />
        <Underside at={[0, -HEIGHT]} turn={180} hasStem={layers.length > 1} />
      </g>
    );
    return { ...roundPiece(art, 90, HEIGHT), workPoint: [0, -HEIGHT - 10] };
  },
});
