import { type Figure, movedFigure } from "../figure";
import { backToFront, distance, ORIGIN, type Point, polar, times } from "../kit/maths";
import { project } from "../kit/projection";
import { rectangular, round, type Surface } from "../kit/surface";
import type { FormProps, SolidForm } from "./form";
import { type DrawnLayer, lastProgress } from "./layers";

type Batch = {
  /** One piece on the origin, with its shadow, about 200 wide. */
  drawPiece(layers: readonly DrawnLayer[], variant: number): Figure;
  /** How they lie on a tray. A round place takes seven at most. */
  columns: number;
  rows: number;
};

type Layout = { spots: Point[]; footprint: Surface };

const COLUMN_SPACING = 2.35;
const ROW_SPACING = 3.1;
/** Every other row is shifted, as on a baker's tray, by this share of a column. */
const STAGGER = 0.4;
const MOST_ON_A_PLATE = 7;

function inRows({ columns, rows }: Batch, { halfWidth, halfDepth }: Surface): Layout {
  const [across, deep] = [halfWidth * COLUMN_SPACING, halfDepth * ROW_SPACING];
  const stagger = rows > 1 ? STAGGER : 0;
  const spots = times(columns * rows, (index): Point => {
    const row = Math.floor(index / columns);
    const column = (index % columns) + ((row % 2) - 0.5) * stagger;
    return [(column - (columns - 1) / 2) * across, (row - (rows - 1) / 2) * deep];
  });
  return { spots, footprint: rectangular(((columns + stagger) * across) / 2, (rows * deep) / 2) };
}

function inCircle({ columns, rows }: Batch, { halfWidth, halfDepth }: Surface): Layout {
  const hasMiddle = columns * rows >= MOST_ON_A_PLATE;
  const around = hasMiddle ? MOST_ON_A_PLATE - 1 : 3;
  const ring = times(around, (index): Point => {
    const [u, v] = polar(hasMiddle ? 2.25 : 1.3, 195 + (index * 360) / around);
    return [u * halfWidth, v * halfDepth];
  });
  const reach = Math.max(...ring.map((spot) => distance(ORIGIN, spot)));
  return {
    spots: hasMiddle ? [ORIGIN, ...ring] : ring,
    footprint: round(reach + Math.max(halfWidth, halfDepth)),
  };
}

function drawBatch(batch: Batch, { layers, room }: FormProps): Figure {
  const model = batch.drawPiece(layers, 0);
  const { spots, footprint } = (room.shape === "round" ? inCircle : inRows)(batch, model.footprint);
  const progress = lastProgress(layers);
  const isBeingLaid = (layers[0]?.progress ?? 1) < 1;
  const finished = layers.map((layer) => ({ ...layer, progress: 1 }));
  const reached = Math.ceil(progress * spots.length);
  const inHand = progress < 1 ? reached - 1 : Math.floor(spots.length / 2);

  const pieces = spots.flatMap((spot, index) => {
    const isWaiting = index >= reached;
    if (isWaiting && isBeingLaid) return [];
    const piece = batch.drawPiece(isWaiting ? layers.slice(0, -1) : finished, index);
    return [{ at: project(spot), ...movedFigure(piece, project(spot)) }];
  });
  const { top, workPoint } = pieces[inHand] ?? model;
  const art = <g>{backToFront(pieces).map((piece) => piece.art)}</g>;
  return { art, footprint, height: model.height, top, workPoint };
}

/** A form made of one piece repeated. A layer under way reaches the pieces one by one. */
export function batchOf(batch: Batch): SolidForm {
  return {
    kind: "solid",
    usualPlace: "plaque",
    drawPiece: batch.drawPiece,
    draw: (props) => drawBatch(batch, props),
  };
}
