import { SAFE_BOX } from "../figure";
import { add, type Point, pointAt, scaled, times } from "../kit/maths";
import { type Ingredient, PORTION_SIZE } from "./ingredient";

type Item = Pick<Ingredient, "stature">;

export type Arrangement<T> = { scale: number; spots: { at: Point; item: T }[] };

/** All that a 16:9 card shows of the picture, less a margin at the sides. */
const AREA = { width: 1010, height: 608 };
const LARGEST_SCALE = 2.3;

/** How far a portion reaches above its origin, and below it. */
const RISES = { tall: 222, usual: 150, low: 112 };
const DROP = 52;

/** The distance between rows is this share of the nearer one's height, which hides only shadows. */
const CLOSENESS = 0.74;
/** How much farther apart things may stand when there is room. */
const LOOSEST = 1.3;

function riseOf(items: readonly Item[]): number {
  return Math.max(...items.map(({ stature }) => RISES[stature ?? "usual"]));
}

/** Long and short rows in turn, so that each thing is seen between the two in front of it. */
function rowsOf<T>(items: readonly T[], rowCount: number): T[][] {
  const longerFirst = times(rowCount, (row) => row).toSorted((a, b) => (b % 2) - (a % 2));
  const longer = longerFirst.slice(0, items.length % rowCount);
  const waiting = [...items];
  return times(rowCount, (row) =>
    waiting.splice(0, Math.floor(items.length / rowCount) + (longer.includes(row) ? 1 : 0)),
  );
}

/** In portion widths from the middle. A row that would line up with the last moves by half of one. */
function columnsOf(rows: readonly (readonly unknown[])[], row: number): number[] {
  const [first = 0, length = 0] = [rows[0]?.length, rows[row]?.length];
  const shift = ((first + length + row) % 2) / 2;
  return times(length, (column) => column - (length - 1) / 2 + shift);
}

function inRows<T extends Item>(items: readonly T[], rowCount: number): Arrangement<T> {
  const rows = rowsOf(items, rowCount);
  const [headroom = 0, ...rises] = rows.map(riseOf);
  const depthOf = (row: number): number =>
    rises.slice(0, row).reduce((sum, rise) => sum + (rise + DROP) * CLOSENESS, 0);
  const columns = rows.flatMap((_, row) => columnsOf(rows, row));
  const [left, right] = [Math.min(...columns), Math.max(...columns)];
  const [width, depth] = [(right - left) * PORTION_SIZE, depthOf(rowCount)];

  const scale = Math.min(
    LARGEST_SCALE,
    AREA.width / (width + PORTION_SIZE),
    AREA.height / (headroom + depth + DROP),
  );
  const across = Math.min(LOOSEST, (AREA.width / scale - PORTION_SIZE) / Math.max(1, width));
  const down = Math.min(LOOSEST, (AREA.height / scale - headroom - DROP) / Math.max(1, depth));

  const points = rows.flatMap((_, row) =>
    columnsOf(rows, row).map(
      (column): Point => [
        (column - (left + right) / 2) * PORTION_SIZE * across,
        (depthOf(row) - depth / 2) * down + (headroom - DROP) / 2,
      ],
    ),
  );
  return {
    scale,
    spots: items.map((item, index) => ({
      item,
      at: add(SAFE_BOX.centre, scaled(pointAt(points, index), scale)),
    })),
  };
}

/** From back to front and from tall to low, in as many rows as show everything largest. */
export function arrange<T extends Item>(items: readonly T[]): Arrangement<T> {
  const tallFirst = items.toSorted((a, b) => riseOf([b]) - riseOf([a]));
  return times(items.length, (index) => inRows(tallFirst, index + 1)).reduce(
    (best, next) => (next.scale > best.scale ? next : best),
    { scale: 0, spots: [] },
  );
}
