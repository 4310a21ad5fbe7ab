import { screen } from "@testing-library/react-native";
import { bundle } from "../../apps/expo/bundled";
import { launch, press, type } from "../support/app";
import { increaseYield } from "../support/errands";
import { offlinePhoneWithRealCatalogue } from "../support/real-catalogue";

describe("1. a fresh install, offline", () => {
  beforeEach(() => launch("/", offlinePhoneWithRealCatalogue()));

  test("shows the nine categories", () => {
    expect(screen.getAllByRole("button", { name: /\d+ recipes/ })).toHaveLength(9);
  });

  test("has no Favourites row", () => {
    expect(screen.queryByText("Favourites")).toBeNull();
  });

  test("has an empty shopping list", async () => {
    await press("Shopping", /button|tab/);
    expect(screen.getByText("Your list is empty — add a recipe")).toBeOnTheScreen();
  });
});

test("2. 250 g of flour and 3 eggs for six are 333 g and 4 eggs for eight", async () => {
  await launch("/recipe/cake");
  await increaseYield(2);
  expect(screen.getByRole("button", { name: "333 g farine" })).toHaveTextContent(/333 g/);
  expect(screen.getByRole("button", { name: "4 œufs" })).toHaveTextContent(/4/);
});

describe("9. a search for difficulty 1 within 30 minutes", () => {
  beforeEach(async () => {
    await launch("/search", offlinePhoneWithRealCatalogue());
    await press("Filters");
    await press("Easy", "radio");
    await press("Up to 30 min", "radio");
  });

  test("shows only such recipes", async () => {
    await press("Close");
    const cards = screen.getAllByRole("button", { name: /.+ (Easy|Medium|Hard) \d/ });
    for (const card of cards) expect(card).toHaveTextContent(/Easy([12]?\d|30)\smin$/);
  });

  test("finds every such recipe", async () => {
    await press("Close");
    const quick = bundle.parts
      .overview()
      .recipes.filter((recipe) => recipe.difficulty === 1 && recipe.totalMinutes <= 30);
    expect(screen.getByText(`${quick.length} recipes`)).toBeOnTheScreen();
  });

  test("shows the empty state with the chip pistache", async () => {
    await type("With the ingredient", "pistache");
    await press("pistache", "checkbox");
    await press("Close");
    expect(screen.getByText("No recipe matches")).toBeOnTheScreen();
  });
});
