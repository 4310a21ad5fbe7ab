import { compareTitles, sortByTitle } from ".";

const TITLES = ["Tarte", "Opéra", "financier", "Œufs à la neige", "Éclair"];
const IN_ORDER = ["Éclair", "financier", "Œufs à la neige", "Opéra", "Tarte"];

test("titles compare without case, accents or ligatures", () => {
  expect([...TITLES].sort(compareTitles)).toEqual(IN_ORDER);
});

test("items sort by their titles", () => {
  expect(sortByTitle(TITLES, (title) => title)).toEqual(IN_ORDER);
});
