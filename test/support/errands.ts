import { press, type, visit, wait } from "./app";

export async function addToList(...recipeIds) {
  for (const id of recipeIds) {
    await visit(`/recipe/${id}`);
    await press("Add to shopping list");
    await press("Back");
    await wait(2);
  }
  await visit("/shopping");
}

/** In the open Timers panel. */
export async function addTimer(label, seconds) {
  await type("Label", label);
  await type("Seconds", String(seconds));
  await press("Add timer");
}

export async function increaseYield(times) {
  for (let count = 0; count < times; count += 1) await press("Increase the yield");
}

/** From a recipe's screen. */
export async function writeNote(text) {
  await press("Note");
  await type("My note", text);
  await press("Save");
}
