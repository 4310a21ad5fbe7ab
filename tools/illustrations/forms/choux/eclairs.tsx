import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { polar } from "../../kit/maths";
import { project } from "../../kit/projection";
import { raised, rectangular, round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { isRawPaste } from "./chou";
import { ECLAIR_RADIUS, ECLAIR_REACH, Eclair } from "./eclair";

const FACING = -24;
const RANK_SPACING = 190;
/** Deeper than an éclair, since each lies at a slant. */
const FOOTPRINT = rectangular(ECLAIR_REACH + ECLAIR_RADIUS / 2, ECLAIR_RADIUS * 2.4);

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const raw = isRawPaste(body);
  const height = raw ? 44 : 68;
  const top = raised(rectangular(ECLAIR_REACH, ECLAIR_RADIUS / 2, { turn: FACING }), height);
  const art = (
    <g>
      <Eclair colour={body.colour} facing={FACING} raw={raw} icing={coloursOf(above)[0]?.colour} />
      <Toppings layers={above} surface={top} variant={variant} />
    </g>
  );
  return { art, footprint: FOOTPRINT, height, top, workPoint: top.at };
}

const ON_A_TRAY = batchOf({ drawPiece, columns: 2, rows: 2 });

/** A ring would leave most of a plate bare. */
function drawSideBySide({ layers }: FormProps): Figure {
  const art = [-1, 0, 1].map((rank, variant) => (
    <At at={project(polar(rank * RANK_SPACING, FACING + 100))}>{drawPiece(layers, variant).art}</At>
  ));
  return { ...drawPiece(layers, 0), art: <g>{art}</g>, footprint: round(2 * ECLAIR_REACH) };
}

export default {
  ...ON_A_TRAY,
  draw: (props) => (props.room.shape === "round" ? drawSideBySide(props) : ON_A_TRAY.draw(props)),
} satisfies SolidForm;
