import type { Ingredient, Unit } from "../catalogue";
import { measureOf, roundAmount, scaleLine, sharedUnit, withoutFloatNoise } from "../quantities";
import type { CopiedLine, ShoppingList, ShoppingRecipe } from "./list";

/** How much of one ingredient, in one family of units, some chips take. */
export type Need = {
  /** Needs merge when their keys are equal. A key holds when pieces turn into grams. */
  key: string;
  ingredient: Ingredient;
  /** Exact, in grams, millilitres, pieces or pinches. */
  size: number;
  /** The unit to show it in. */
  unit: Unit;
  recipeTitles: string[];
};

/** By line key, what is neither bought nor deleted. */
export function openNeeds(list: ShoppingList): Map<string, Need> {
  const needs = new Map<string, Need>();
  for (const chip of list.recipes) {
    for (const need of chipNeeds(chip, list)) {
      const size = need.size - (chip.bought[need.key] ?? 0);
      if (withoutFloatNoise(size) > 0) mergeInto(needs, { ...need, size });
    }
  }
  return needs;
}

/** What a chip takes, bought or not, but for the lines deleted since it was added. */
export function chipNeeds(chip: ShoppingRecipe, list: ShoppingList): Need[] {
  const needs = new Map<string, Need>();
  for (const line of chip.lines) mergeInto(needs, lineNeed(line, chip));
  for (const item of list.items) {
    if (item.manualOverride && item.hiddenChipIds.includes(chip.id)) needs.delete(item.lineKey);
  }
  return [...needs.values()];
}

function lineNeed(line: CopiedLine, chip: ShoppingRecipe): Need {
  const { ingredient } = line;
  const scaled = scaleLine(line, chip.baseYield, chip.yield);
  // The cook will break the 1½ eggs that the recipe shows, not 1.17.
  const amount = line.unit === "piece" ? roundAmount(scaled) : scaled;
  const { family, size } = measureOf(amount, ingredient);
  const unit = family === "taste" ? "to_taste" : line.unit;
  return { key: `${ingredient.id}:${family}`, ingredient, size, unit, recipeTitles: [chip.title] };
}

function mergeInto(needs: Map<string, Need>, need: Need): void {
  const earlier = needs.get(need.key);
  needs.set(need.key, earlier ? merge(earlier, need) : need);
}

function merge(first: Need, second: Need): Need {
  const newTitles = second.recipeTitles.filter((title) => !first.recipeTitles.includes(title));
  return {
    ...first,
    size: first.size + second.size,
    unit: sharedUnit([first, second]),
    recipeTitles: first.recipeTitles.concat(newTitles),
  };
}
