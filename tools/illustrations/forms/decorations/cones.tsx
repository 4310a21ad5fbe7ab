import { Shadow } from "../../kit/light";
import { wallFill } from "../../kit/paint";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { splitBody } from "../layers";

const CONE = "M-52-4C-46-40-22-92-7-118Q0-128 7-118C22-92 46-40 52-4 52 30-52 30-52-4Z";
const HEIGHT = 123;
const FOOTPRINT = round(54, { halfDepth: 84 });
const WAIST = round(26, { at: [0, -44] });

export default batchOf({
  columns: 5,
  rows: 3,
  drawPiece: (layers) => {
    const [{ colour }] = splitBody(layers, "blanc");
    const art = (
      <g>
        <Shadow rx={52} />
        <path d={CONE} fill={wallFill(colour)} />
      </g>
    );
    return { art, footprint: FOOTPRINT, height: HEIGHT, top: WAIST, workPoint: [0, -HEIGHT] };
  },
});
