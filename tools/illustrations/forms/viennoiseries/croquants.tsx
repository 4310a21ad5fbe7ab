import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { CastShadow } from "../../kit/light";
import { shifted } from "../../kit/outlines";
import { blob } from "../../kit/paths";
import { extruded, oval } from "../../kit/silhouettes";
import { raised, round } from "../../kit/surface";
import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import type { DrawnLayer } from "../layers";
import { GOLDEN } from "./bake";
import { CrumbFace } from "./crumb-face";
import { Crust } from "./crust";
import { garnished } from "./garnished";
import { CUT_ALMOND, Mosaic } from "./mosaic";

const THICKNESS = 30;
const FOOTPRINT = round(200, { halfDepth: 110 });

const Croquant = stamp(() => {
  const foot = oval({ rx: 200, ry: 46, turn: -12, roundness: 0.8, pinch: -0.15 });
  const face = shifted(foot, [0, -THICKNESS]);
  return (
    <g>
      <CastShadow d={blob(foot)} />
      <Crust d={extruded(foot, [0, -THICKNESS])} bake={GOLDEN} depth={10} paleFoot={0} />
      <CrumbFace outline={face} bake={GOLDEN} colour={COLOURS.biscuit}>
        <Mosaic outline={face} fruits={[CUT_ALMOND]} size={22} spacing={50} />
      </CrumbFace>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const top = raised(FOOTPRINT, THICKNESS);
  return garnished(
    { art: <Croquant />, footprint: FOOTPRINT, height: THICKNESS, top, scale: 0.8 },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 3, rows: 3 });
