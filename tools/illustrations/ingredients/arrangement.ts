import { SAFE_BOX } from "../figure";
import { add, type Point, scaled, times } from "../kit/maths";
import { type Ingredient, PORTION_SIZE } from "./ingredient";

type Item = Pick<Ingredient, "stature">;

export type PlacedItem<T> = { at: Point; item: T };

type Arrangement<T> = { scale: number; rows: PlacedItem<T>[][] };

/** All that a 16:9 card shows of the picture, less a margin at the sides. */
const AREA = { width: 990, height: 608 };
const LARGEST_SCALE = 2.3;

/** How far a portion reaches above its origin, and below it. */
const RISES = { tall: 222, usual: 150, low: 112 };
const DROP = 52;

/** Neighbours may touch at the corners of their papers. */
const PITCH = PORTION_SIZE * 0.94;
const AISLE = 10;
/** The share of a row's height that stays clear of the row behind. The rest rises between its things. */
const CLOSENESS = 0.42;
/** How much farther apart things may stand when there is room. */
const LOOSEST = 1.3;

/** Fewer rows fill the width better, so one more must make everything this much larger. */
const WORTH_A_ROW = 1.09;

function riseOf(items: readonly Item[]): number {
  return Math.max(...items.map(({ stature }) => RISES[stature ?? "usual"]));
}

/** Long and short rows in turn, so that each thing is seen between the two in front of it. */
function rowsOf<T>(items: readonly T[], rowCount: number): T[][] {
  const spare = items.length % rowCount;
  const longParity = spare > rowCount / 2 ? 0 : 1;
  const longer = times(rowCount, (row) => row)
    .toSorted((a, b) => ((a + longParity) % 2) - ((b + longParity) % 2))
    .slice(0, spare);
  const waiting = [...items];
  return times(rowCount, (row) =>
    waiting.splice(0, Math.floor(items.length / rowCount) + (longer.includes(row) ? 1 : 0)),
  );
}

/** In pitches from the middle. A row that would line up with the last moves by half of one. */
function offsetOf(rows: readonly Item[][], row: number, column: number): number {
  const [first = 0, length = 0] = [rows[0]?.length, rows[row]?.length];
  const shift = ((first + length + row) % 2) / 2;
  return column - (length - 1) / 2 + shift;
}

function inRows<T extends Item>(items: readonly T[], rowCount: number): Arrangement<T> {
  const rows = rowsOf(items, rowCount);
  const [headroom = 0, ...rises] = rows.map(riseOf);
  const depthOf = (row: number): number =>
    rises.slice(0, row).reduce((sum, rise) => sum + DROP + AISLE + rise * CLOSENESS, 0);
  const columns = rows.flatMap((things, row) =>
    things.map((_, column) => offsetOf(rows, row, column)),
  );
  const [left, right] = [Math.min(...columns), Math.max(...columns)];
  const [width, depth] = [(right - left) * PITCH, depthOf(rowCount)];

  const scale = Math.min(
    LARGEST_SCALE,
    AREA.width / (width + PORTION_SIZE),
    AREA.height / (headroom + depth + DROP),
  );
  const across = Math.min(LOOSEST, (AREA.width / scale - PORTION_SIZE) / Math.max(1, width));
  const down = Math.min(LOOSEST, (AREA.height / scale - headroom - DROP) / Math.max(1, depth));

  const pointOf = (row: number, column: number): Point => [
    (offsetOf(rows, row, column) - (left + right) / 2) * PITCH * across,
    (depthOf(row) - depth / 2) * down + (headroom - DROP) / 2,
  ];
  return {
    scale,
    rows: rows.map((things, row) =>
      things.map((item, column) => ({
        item,
        at: add(SAFE_BOX.centre, scaled(pointOf(row, column), scale)),
      })),
    ),
  };
}

/** From back to front and from tall to low, in as many rows as show everything largest. */
export function arrange<T extends Item>(items: readonly T[]): Arrangement<T> {
  const tallFirst = items.toSorted((a, b) => riseOf([b]) - riseOf([a]));
  return times(items.length, (index) => inRows(tallFirst, index + 1)).reduce(
    (best, next) => (next.scale > best.scale * WORTH_A_ROW ? next : best),
    { scale: 0, rows: [] },
  );
}
