import { aLine, butter, sugar } from "../../../../test/support/builders";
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
import {
  addFreeItem,
  clearTicked,
  deleteLine,
  EMPTY_LIST,
  removeChip,
  toggleLine,
  undoDeletion,
} from ".";

const list = listOf([recipeA, recipeB]);
const ticked = toggleLine(list, BUTTER_KEY, "tick");
const twoLines = listOf([recipeOf("A", aLine(butter, 200), aLine(sugar, 100))]);

test("a second toggle unticks the line", () => {
  expect(toggleLine(ticked, BUTTER_KEY, "other")).toEqual(list);
});

test("each line of an ingredient has its own tick", () => {
  const sugars = listOf([recipeOf("A", aLine(sugar, 100), aLine(sugar, 2, "tsp"))]);
  expect(readOut(toggleLine(sugars, "sucre:weight", "tick"))).toEqual([
    "✓ 100 g sucre",
    "2 tsp sucre",
  ]);
});

describe("clearing the ticked lines", () => {
  const cleared = clearTicked(ticked);

  test("leaves only the others", () => {
    expect(readOut(clearTicked(toggleLine(twoLines, BUTTER_KEY, "tick")))).toEqual(["100 g sucre"]);
  });

  test("then raising a yield lists the difference", () => {
    expect(readOut(withGuests(cleared, "A", 9))).toEqual(["100 g beurre"]);
  });

  test("does not count towards a recipe added later", () => {
    expect(readOut(withRecipe(removeChip(cleared, "A"), recipeC))).toEqual(["100 g beurre"]);
  });

  test("a second time does not forget the first", () => {
    const smaller = withRecipe(withGuests(cleared, "A", 3), recipeC);
    const clearedAgain = clearTicked(toggleLine(smaller, BUTTER_KEY, "tick"));
    expect(readOut(withGuests(clearedAgain, "A", 6))).toEqual([]);
  });
});

describe("a deleted line", () => {
  const deleted = deleteLine(list, BUTTER_KEY, "deletion").list;

  test("stays hidden when a yield grows, while its neighbour follows", () => {
    const withoutSugar = deleteLine(twoLines, "sucre:weight", "deletion").list;
    expect(readOut(withGuests(withoutSugar, "A", 12))).toEqual(["400 g beurre"]);
  });

  test("comes back for a recipe added later", () => {
    expect(readOut(withRecipe(withGuests(deleted, "A", 9), recipeC))).toEqual(["100 g beurre"]);
  });

  test("comes back without its old tick", () => {
    const deletedTicked = deleteLine(ticked, BUTTER_KEY, "deletion").list;
    expect(readOut(withRecipe(deletedTicked, recipeC))).toEqual(["100 g beurre"]);
  });

  test("leaves no record once its chips are gone", () => {
    expect(removeChip(removeChip(deleted, "A"), "B")).toEqual(EMPTY_LIST);
  });

  test("cannot be deleted twice", () => {
    expect(deleteLine(deleted, BUTTER_KEY, "other")).toEqual({ list: deleted, deletion: null });
  });
});

describe("undoing a deletion", () => {
  test("brings the line back with its tick", () => {
    const { list: deleted, deletion } = deleteLine(ticked, BUTTER_KEY, "deletion");
    expect(readOut(undoDeletion(deleted, deletion))).toEqual(["✓ 350 g beurre"]);
  });

  test("keeps the changes made since", () => {
    const { list: deleted, deletion } = deleteLine(list, BUTTER_KEY, "deletion");
    const changed = withRecipe(withGuests(deleted, "A", 9), recipeC);
    expect(readOut(undoDeletion(changed, deletion))).toEqual(["550 g beurre"]);
  });

  test("keeps a later deletion", () => {
    const first = deleteLine(twoLines, BUTTER_KEY, "first");
    const second = deleteLine(first.list, "sucre:weight", "second");
    expect(readOut(undoDeletion(second.list, first.deletion))).toEqual(["200 g beurre"]);
  });

  test("shows as a shortfall on a line ticked since", () => {
    const { list: deleted, deletion } = deleteLine(list, BUTTER_KEY, "deletion");
    const changed = toggleLine(withRecipe(deleted, recipeC), BUTTER_KEY, "tick");
    expect(readOut(undoDeletion(changed, deletion))).toEqual(["✓ 450 g beurre, 350 g more"]);
  });

  test("brings back only its own share of a line deleted again", () => {
    const first = deleteLine(list, BUTTER_KEY, "first");
    const second = deleteLine(withRecipe(first.list, recipeC), BUTTER_KEY, "second");
    expect(readOut(undoDeletion(second.list, first.deletion))).toEqual(["350 g beurre"]);
  });
});

describe("a free item", () => {
  const withPack = addFreeItem(list, { id: "pack", name: " beurre ", quantity: "1 pack" });

  test("neither merges nor scales", () => {
    expect(readOut(withGuests(withPack, "A", 9))).toEqual(["450 g beurre", "beurre (1 pack)"]);
  });

  test("outlasts the chips", () => {
    expect(readOut(removeChip(removeChip(withPack, "A"), "B"))).toEqual(["beurre (1 pack)"]);
  });

  test("needs no quantity", () => {
    expect(readOut(addFreeItem(EMPTY_LIST, { id: "a", name: "bougies", quantity: " " }))).toEqual([
      "bougies",
    ]);
  });

  test("needs a name", () => {
    expect(addFreeItem(list, { id: "a", name: " ", quantity: "2" })).toBe(list);
  });

  test("is cleared once ticked", () => {
    expect(clearTicked(toggleLine(withPack, "pack", "tick"))).toEqual(list);
  });

  test("can be deleted", () => {
    expect(deleteLine(withPack, "pack", "deletion").list).toEqual(list);
  });

  test("comes back once, however often Undo is tapped", () => {
    const { list: deleted, deletion } = deleteLine(withPack, "pack", "deletion");
    expect(undoDeletion(undoDeletion(deleted, deletion), deletion)).toEqual(withPack);
  });
});
