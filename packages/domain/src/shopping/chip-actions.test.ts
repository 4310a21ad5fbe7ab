import { aLine, butter, egg, pantry } from "../../../../test/support/builders";
import {
  BUTTER_KEY,
  listOf,
  readOut,
  recipeA,
  recipeB,
  recipeC,
  recipeOf,
  withGuests,
  withRecipe,
} from "../../../../test/support/shopping-lists";
import type { Recipe } from "../catalogue";
import type { Batch } from "../quantities";
import { addRecipe, changeBatch, refreshChips, removeChip, type ShoppingList, toggleLine } from ".";

const list = listOf([recipeA, recipeB]);
const ticked = toggleLine(list, BUTTER_KEY, "tick");

describe("adding a recipe again", () => {
  const batch = { yield: 6, basis: null };
  const again = { id: "again", recipe: recipeA, ingredients: pantry, batch };

  test("makes a second chip", () => {
    expect(readOut(addRecipe(list, { ...again, now: 5000 }))).toEqual(["550 g beurre"]);
  });

  test("by a double tap adds nothing", () => {
    expect(addRecipe(list, { ...again, now: 300 })).toBe(list);
  });
});

describe("a ticked line", () => {
  test("that grows stays ticked and shows the shortfall", () => {
    expect(readOut(withGuests(ticked, "A", 9))).toEqual(["✓ 450 g beurre, 100 g more"]);
  });

  test("follows a chip that goes from 4 guests to 8", () => {
    const forFour = withRecipe(listOf([recipeB]), { ...recipeA, baseYield: 4 }, 4);
    const doubled = withGuests(toggleLine(forFour, BUTTER_KEY, "tick"), "A", 8);
    expect(readOut(doubled)).toEqual(["✓ 550 g beurre, 200 g more"]);
  });

  test("that shrinks stays ticked with no shortfall", () => {
    expect(readOut(removeChip(ticked, "A"))).toEqual(["✓ 150 g beurre"]);
  });

  test("stays ticked when its pieces turn into grams", () => {
    const eggs = toggleLine(listOf([recipeOf("A", aLine(egg, 3, "piece"))]), "oeuf:weight", "tick");
    expect(readOut(withRecipe(eggs, recipeOf("B", aLine(egg, 100))))).toEqual([
      "✓ 250 g œufs, 100 g more",
    ]);
  });

  test("loses its tick with its last chip", () => {
    const emptied = removeChip(removeChip(ticked, "A"), "B");
    expect(readOut(withRecipe(emptied, recipeC))).toEqual(["100 g beurre"]);
  });
});

describe("a catalogue update", () => {
  const updated = (before: ShoppingList, recipes: Recipe[], ingredients = pantry) =>
    refreshChips(before, (id) => recipes.find((recipe) => recipe.id === id), ingredients);
  const richerA = recipeOf("A", aLine(butter, 250));

  test("brings the new amounts and keeps the ticks", () => {
    expect(readOut(updated(ticked, [richerA, recipeB]))).toEqual(["✓ 400 g beurre, 50 g more"]);
  });

  test("keeps a withdrawn recipe's amounts", () => {
    expect(readOut(updated(list, [recipeA]))).toEqual(["350 g beurre"]);
  });

  test("marks the chip of a withdrawn recipe", () => {
    expect(updated(list, [recipeA]).recipes).toMatchObject([
      { title: "A", withdrawn: false },
      { title: "B", withdrawn: true },
    ]);
  });

  test("unmarks a recipe that comes back", () => {
    expect(updated(updated(list, []), [recipeA, recipeB])).toEqual(list);
  });

  test("renames the ingredients of a withdrawn recipe too", () => {
    const renamed = [{ ...butter, name: "beurre doux" }];
    expect(readOut(updated(list, [], renamed))).toEqual(["350 g beurre doux"]);
  });

  test("keeps a chip scaled to what the cook has", () => {
    const batch: Batch = {
      yield: 3,
      basis: { kind: "ingredient", ingredient: butter, quantity: 100, unit: "g" },
    };
    const scaled = changeBatch(listOf([recipeA]), "A", batch);
    expect(readOut(updated(scaled, [richerA]))).toEqual(["100 g beurre"]);
  });

  test("keeps the amounts when guests become pieces", () => {
    const inPieces: Recipe = { ...recipeA, baseYield: 24, yieldUnit: "pieces" };
    expect(readOut(updated(listOf([recipeA], 12), [inPieces]))).toEqual(["400 g beurre"]);
  });
});
