import type { VNode } from "preact";
import { SAFE_BOX } from "../figure";
import { At } from "../kit/at";
import { add, times } from "../kit/maths";
import type { Palette } from "../kit/palette";
import { type Ingredient, PORTION_SIZE } from "./ingredient";

const ROW_DEPTH = PORTION_SIZE * 0.8;
const COLUMN_WIDTH = PORTION_SIZE * 1.12;
const LARGEST_SCALE = 1.8;

type Props = { ingredients: readonly Ingredient[]; palette: Palette };

/** All of a recipe's ingredients, in rows that fill the picture. */
export function LaidOut({ ingredients, palette }: Props): VNode {
  const count = ingredients.length;
  const rowCount = Math.round(Math.sqrt(count * 0.92));
  const startOf = (row: number): number => Math.round((row * count) / rowCount);
  const rows = times(rowCount, (row) => ingredients.slice(startOf(row), startOf(row + 1)));
  const scale = Math.min(
    LARGEST_SCALE,
    SAFE_BOX.width / (Math.ceil(count / rowCount) * COLUMN_WIDTH),
    SAFE_BOX.height / (rowCount * ROW_DEPTH),
  );
  return (
    <At at={add(SAFE_BOX.centre, [0, scale * ROW_DEPTH * 0.35])} scale={scale}>
      {rows.map((items, row) =>
        items.map(({ Portion }, column) => (
          <At
            at={[
              (column - (items.length - 1) / 2) * COLUMN_WIDTH,
              (row - (rowCount - 1) / 2) * ROW_DEPTH,
            ]}
          >
            <Portion palette={palette} />
          </At>
        )),
      )}
    </At>
  );
}
