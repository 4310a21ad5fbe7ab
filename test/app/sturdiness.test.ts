import { ingredientsByIdAtom, overviewAtom, shelfAtom } from "@mitron/app/atoms/catalogue";
import { favouritesAtom, toggleFavouriteAtom } from "@mitron/app/atoms/favourites";
import { launchAtom } from "@mitron/app/atoms/launch";
import { notesAtom, saveNoteAtom } from "@mitron/app/atoms/notes";
import { createAppStore } from "@mitron/app/atoms/services";
import { shoppingListAtom } from "@mitron/app/atoms/shopping";
import { startTimerAtom, timersAtom } from "@mitron/app/atoms/timers";
import {
  addFreeItem,
  addRecipe,
  changeBatch,
  clearTicked,
  deleteLine,
  linesByAisle,
  removeChip,
  toggleLine,
} from "@mitron/domain/shopping";
import { cancelTimer, pauseTimer, resumeTimer } from "@mitron/domain/timers";
import fc from "fast-check";
import { cake, fixtureCatalogue, shortbread } from "../../dev/fixture/catalogue";
import { createPhone } from "../fakes/phone";

jest.useFakeTimers();

const pick = (items, dice) => items[dice % items.length];
const someRecipe = (store, dice) =>
  store.get(shelfAtom).read(`recipes/${pick(store.get(overviewAtom).recipes, dice).id}`);
const named = ({ id, title }) => ({ recipeId: id, title });
const someLineKey = (list, dice) =>
  pick(
    linesByAisle(list).flatMap(({ lines }) => lines),
    dice,
  )?.key;
const onList = (change) => (store, dice) =>
  store.set(shoppingListAtom, (list) => change(list, dice, `id-${Date.now()}`));
const onTimer = (change) => (store, dice) =>
  store.set(timersAtom, (timers) => change(timers, pick(timers, dice)?.id, Date.now()));

/** When their write fails, these are reported and undone. */
const SAVED_OR_UNDONE = [
  (store, dice) => store.set(toggleFavouriteAtom, named(someRecipe(store, dice))),
  (store, dice) =>
    store.set(saveNoteAtom, { ...named(someRecipe(store, dice)), text: "é🍰".repeat(dice % 5) }),
  (store, dice) =>
    store.set(shoppingListAtom, (list) =>
      addRecipe(list, {
        id: `id-${Date.now()}`,
        recipe: someRecipe(store, dice),
        ingredients: [...store.get(ingredientsByIdAtom).values()],
        batch: { yield: 6, basis: null },
        now: Date.now(),
      }),
    ),
  onList((list, dice) =>
    changeBatch(list, pick(list.recipes, dice)?.id, { yield: 1 + (dice % 24), basis: null }),
  ),
  onList((list, dice) => removeChip(list, pick(list.recipes, dice)?.id)),
  onList((list, dice, id) => toggleLine(list, someLineKey(list, dice), id)),
  onList((list, dice, id) => deleteLine(list, someLineKey(list, dice), id).list),
  onList((list, dice, id) => addFreeItem(list, { id, name: "bougies", quantity: String(dice) })),
  onList(clearTicked),
];

/** These go on in memory when their write fails, so the run gives them a working disk. */
const TIMER_ACTIONS = [
  (store, dice) =>
    store.set(startTimerAtom, {
      label: "Four",
      isSuggested: false,
      durationSec: dice,
      recipeId: null,
      stepIndex: null,
    }),
  onTimer(pauseTimer),
  onTimer(resumeTimer),
  onTimer(cancelTimer),
];

function whatTheBakerSees(store) {
  const list = store.get(shoppingListAtom);
  return {
    favourites: store.get(favouritesAtom),
    notes: store.get(notesAtom),
    timers: store.get(timersAtom),
    chips: list.recipes.map((chip) => [chip.title, chip.yield]),
    lines: linesByAisle(list),
  };
}

async function start(phone) {
  const store = createAppStore(phone);
  await store.set(launchAtom);
  return store;
}

test("1,000 random actions, with restarts, updates and failed writes among them, lose nothing", async () => {
  const sometimes = fc.nat(5).map((roll) => roll === 0);
  const turn = fc.record({
    action: fc.constantFrom(...SAVED_OR_UNDONE, ...TIMER_ACTIONS),
    dice: fc.nat(1000),
    isDiskFull: sometimes,
    isUpdated: sometimes,
    isRestarted: sometimes,
  });
  const phone = createPhone();
  let store = await start(phone);

  for (const { action, dice, isDiskFull, isUpdated, isRestarted } of fc.sample(turn, {
    seed: 2027,
    numRuns: 1000,
  })) {
    await jest.advanceTimersByTimeAsync(2000);
    phone.userStorage.writesLeft =
      isDiskFull && SAVED_OR_UNDONE.includes(action) ? 0 : Number.POSITIVE_INFINITY;
    action(store, dice);
    if (isUpdated) {
      const recipes = pick([[cake], [shortbread], [cake, shortbread]], dice);
      phone.catalogueApi.catalogue = fixtureCatalogue(
        phone.catalogueApi.catalogue.version + 1,
        recipes,
      );
    }
    if (isRestarted) {
      const before = whatTheBakerSees(store);
      store = await start(phone);
      expect(whatTheBakerSees(store)).toEqual(before);
    }
  }
});
