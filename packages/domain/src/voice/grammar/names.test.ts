import { findNamed } from "./names";

test.each([
  ["sucre", ["sucre glace", "sucre"], ["sucre"]],
  ["oeufs", ["Œuf", "jaune d’œuf"], ["Œuf"]],
  ["jaunes", ["œuf", "jaune d’œuf"], ["jaune d’œuf"]],
  ["lait", ["chocolat au lait", "lait entier"], ["lait entier"]],
  ["amande en poudre", ["poudre d’amandes", "amande"], ["poudre d’amandes"]],
  ["chocolat", ["chocolat noir", "chocolat blanc"], ["chocolat noir", "chocolat blanc"]],
  ["sucre en poudre", ["sucre", "sucre glace"], ["sucre"]],
  ["chocolat au lait", ["lait"], []],
  ["beurre", [], []],
])("“%s” among %j means %j", (spoken, names, found) => {
  expect(findNamed(spoken, names, (name) => name)).toEqual(found);
});
