import fc from "fast-check";
import { z } from "zod";
import { aLine, butter, egg, lemon, pantry } from "../../../../test/support/builders";
import {
  linesOf,
  readOut,
  recipeOf,
  withGuests,
  withRecipe,
} from "../../../../test/support/shopping-lists";
import { unitSchema } from "../catalogue";
import {
  addFreeItem,
  clearTicked,
  deleteLine,
  EMPTY_LIST,
  refreshChips,
  removeChip,
  type ShoppingList,
  shoppingItemSchema,
  shoppingRecipeSchema,
  toggleLine,
  undoDeletion,
} from ".";

type Action = (list: ShoppingList, id: string) => ShoppingList;

const storedListSchema = z.object({
  recipes: z.array(shoppingRecipeSchema),
  items: z.array(shoppingItemSchema),
});

const guests = fc.integer({ min: 1, max: 24 });
const line = fc
  .tuple(
    fc.constantFrom(butter, egg, lemon),
    fc.integer({ min: 1, max: 500 }),
    fc.constantFrom(...unitSchema.options),
  )
  .map(([ingredient, quantity, unit]) =>
    aLine(ingredient, unit === "to_taste" ? null : quantity, unit),
  );
const addition = fc.tuple(fc.array(line, { minLength: 1, maxLength: 5 }), guests).map<Action>(
  ([lines, count]) =>
    (list, id) =>
      withRecipe(list, recipeOf(id, ...lines), count),
);

const chipAt = ({ recipes }: ShoppingList, position: number) =>
  recipes[position % recipes.length]?.id ?? "none";
const lineAt = (list: ShoppingList, position: number) =>
  linesOf(list)[position % linesOf(list).length]?.key ?? "none";

const action = fc.oneof(
  addition,
  fc.tuple(fc.nat(), guests).map<Action>(
    ([at, count]) =>
      (list) =>
        withGuests(list, chipAt(list, at), count),
  ),
  fc.nat().chain((at) =>
    fc.constantFrom<Action>(
      (list) => removeChip(list, chipAt(list, at)),
      (list, id) => toggleLine(list, lineAt(list, at), id),
      (list, id) => deleteLine(list, lineAt(list, at), id).list,
    ),
  ),
  fc.constantFrom<Action>(
    (list) => undoDeletion(list, list.items.find((item) => item.manualOverride) ?? null),
    (list, id) => addFreeItem(list, { id, name: "bougies", quantity: "" }),
    (list) => refreshChips(list, () => null, pantry),
    clearTicked,
  ),
);

function play(actions: Action[], between: (list: ShoppingList) => ShoppingList = (list) => list) {
  return actions.reduce((list, act, position) => between(act(list, `id ${position}`)), EMPTY_LIST);
}

test("totals do not depend on the order of the recipes", () => {
  const twoOrders = fc
    .array(addition, { minLength: 2, maxLength: 8 })
    .chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
  const property = fc.property(twoOrders, ([first, second]) => {
    expect(readOut(play(second)).sort()).toEqual(readOut(play(first)).sort());
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a restart after every action changes nothing", () => {
  const restart = (list: ShoppingList) => storedListSchema.parse(JSON.parse(JSON.stringify(list)));
  const property = fc.property(fc.array(action, { minLength: 10, maxLength: 40 }), (actions) => {
    expect(play(actions, restart)).toEqual(play(actions));
  });
  fc.assert(property, { seed: 1 });
});
