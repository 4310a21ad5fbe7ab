import { AISLES, type Aisle, type Ingredient } from "../catalogue";
import { type Amount, amountOf, nameFor, withoutFloatNoise } from "../quantities";
import { sortByTitle } from "../search";
import { isEgg } from "./eggs";
import { isFreeItem, itemsByLine, type ShoppingItem, type ShoppingList } from "./list";
import { type Need, openNeeds } from "./needs";

type MergedLine = {
  kind: "ingredient";
  key: string;
  name: string;
  ticked: boolean;
  ingredient: Ingredient;
  amount: Amount;
  /** How much more it takes than when it was ticked. */
  shortfall: Amount | null;
  recipeTitles: string[];
};

type FreeLine = {
  kind: "free";
  key: string;
  name: string;
  ticked: boolean;
  /** As typed: "1 paquet". */
  quantity: string | null;
};

export type ShoppingLine = MergedLine | FreeLine;

export type AisleGroup = { aisle: Aisle; lines: ShoppingLine[] };

/** The list as it is shown. Aisles with nothing to buy are left out. */
export function linesByAisle(list: ShoppingList): AisleGroup[] {
  const items = itemsByLine(list);
  const merged = [...openNeeds(list).values()].map((need) => mergedLine(need, items.get(need.key)));
  const lines = inShopOrder([...merged, ...list.items.filter(isFreeItem).map(freeLine)]);
  return AISLES.map((aisle) => ({
    aisle,
    lines: lines.filter((line) => aisleOf(line) === aisle),
  })).filter((group) => group.lines.length > 0);
}

function mergedLine(need: Need, tick: ShoppingItem | undefined): MergedLine {
  const { key, ingredient, size, unit, recipeTitles } = need;
  const amount = amountOf(size, unit, ingredient);
  const missing = tick && unit !== "to_taste" ? withoutFloatNoise(size - tick.checkedSize) : 0;
  return {
    kind: "ingredient",
    key,
    name: nameFor(amount, ingredient),
    ticked: tick !== undefined,
    ingredient,
    amount,
    shortfall: missing > 0 ? amountOf(missing, unit, ingredient) : null,
    recipeTitles,
  };
}

function freeLine(item: ShoppingItem & { customName: string }): FreeLine {
  const { lineKey, customName, customQuantity, checked } = item;
  return {
    kind: "free",
    key: lineKey,
    name: customName,
    ticked: checked,
    quantity: customQuantity,
  };
}

/** Alphabetical, with the egg lines together at the end, above the number of eggs to buy. */
function inShopOrder(lines: ShoppingLine[]): ShoppingLine[] {
  const sorted = sortByTitle(lines, (line) => (line.kind === "free" ? line : line.ingredient).name);
  return [...sorted.filter((line) => !isEggLine(line)), ...sorted.filter(isEggLine)];
}

function isEggLine(line: ShoppingLine): boolean {
  return line.kind === "ingredient" && isEgg(line.ingredient);
}

function aisleOf(line: ShoppingLine): Aisle {
  return line.kind === "free" ? "other" : line.ingredient.aisle;
}
