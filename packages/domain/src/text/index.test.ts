import { foldText, withoutPlural } from ".";

test.each([
  ["CRÈME", "creme"],
  ["Jaune d’Œuf", "jaune d oeuf"],
  ["  Paris-Brest ! ", "paris brest"],
])("%s folds to %s", (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test.each([
  ["pistaches", "pistache"],
  ["pruneaux", "pruneau"],
  ["jus", "jus"],
])("%s without its plural is %s", (word, singular) => {
  expect(withoutPlural(word)).toBe(singular);
});
