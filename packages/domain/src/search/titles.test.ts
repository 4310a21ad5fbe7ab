import { sortByTitle } from ".";

test("titles sort without case, accents or ligatures", () => {
  const titles = ["Tarte", "Opéra", "financier", "Œufs à la neige", "Éclair"];
  const sorted = sortByTitle(titles, (title) => title);
  expect(sorted).toEqual(["Éclair", "financier", "Œufs à la neige", "Opéra", "Tarte"]);
});
