import { foldText } from "../text";

/** Alphabetical order that ignores case and accents, and is the same on every phone. */
export function sortByTitle<Item>(items: Item[], titleOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, title: foldText(titleOf(item)) }))
    .sort((first, second) => compare(first.title, second.title))
    .map(({ item }) => item);
}

function compare(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
