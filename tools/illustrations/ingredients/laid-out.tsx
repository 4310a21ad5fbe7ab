import type { VNode } from "preact";
import { Board } from "../kit/boards";
import { add, distance, pointAt, towards } from "../kit/maths";
import type { Palette } from "../kit/palette";
import { arrange, type PlacedItem } from "./arrangement";
import { type Ingredient, PORTION_SIZE } from "./ingredient";

const BOARD_MARGIN = 22;
const BOARD_HALF_DEPTH = 128;
/** A portion reaches farther in front of its origin than behind it. */
const BOARD_ADVANCE = 8;

function BoardUnder({ row, scale }: { row: PlacedItem<Ingredient>[]; scale: number }): VNode {
  const points = row.map(({ at }) => at);
  const [first, last] = [pointAt(points, 0), pointAt(points, points.length)];
  return (
    <Board
      at={add(towards(first, last, 0.5), [0, BOARD_ADVANCE * scale])}
      halfWidth={distance(first, last) / 2 + (PORTION_SIZE / 2) * scale + BOARD_MARGIN}
      halfDepth={BOARD_HALF_DEPTH * scale}
    />
  );
}

type Props = { ingredients: readonly Ingredient[]; palette: Palette };

/** All of a recipe's ingredients: bottles and sacks behind, and the nearest row on a board. */
export function LaidOut({ ingredients, palette }: Props): VNode {
  const { scale, rows } = arrange(ingredients);
  const nearest = rows.at(-1);
  return (
    <g>
      {nearest && <BoardUnder row={nearest} scale={scale} />}
      {rows.flat().map(({ at, item }) => (
        <item.Portion at={at} scale={scale} palette={palette} />
      ))}
    </g>
  );
}
