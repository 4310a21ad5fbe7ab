import { EMPTY_QUERY, searchRecipes } from "@mitron/domain/search";
import { catalogue, idsOfRecipesThat } from "./real-catalogue";

const search = (text) => searchRecipes(catalogue.searchIndex, { ...EMPTY_QUERY, text });

test("every recipe is found by its own title", () => {
  expect(idsOfRecipesThat(({ id, title }) => !search(title).includes(id))).toEqual([]);
});

test("'bredele' finds them whether or not their title says so", () => {
  expect(search("bredele")).toEqual(expect.arrayContaining(["butterbredele", "spitzbuben"]));
});
