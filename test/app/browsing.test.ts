import { screen } from "@testing-library/react-native";
import { createPhone } from "../fakes/phone";
import { launch, press, type, wait } from "../support/app";
import { offlinePhoneWithRealCatalogue } from "../support/real-catalogue";

const titles = () =>
  screen.getAllByText(/^(Cake|Sablés|Îles flottantes)$/).map((title) => title.props.children);

test("a category is sorted by title, whatever the accents", async () => {
  await launch("/category/mignardises");
  expect(titles()).toEqual(["Cake", "Îles flottantes", "Sablés"]);
});

test("a category can be sorted by time", async () => {
  await launch("/category/mignardises");
  await press("By time", "radio");
  expect(titles()).toEqual(["Îles flottantes", "Cake", "Sablés"]);
});

test("starring a card brings the Favourites row", async () => {
  await launch("/category/mignardises");
  await press("Favourite: Cake", "checkbox");
  await press("Back");
  expect(screen.getByText("Favourites")).toBeOnTheScreen();
});

test("a French phone gets the interface in French", async () => {
  await launch("/recipe/cake", createPhone({ language: "fr" }));
  await press("Commencer la recette");
  expect(screen.getByText("250 g de farine")).toBeOnTheScreen();
});

describe("search", () => {
  beforeEach(() => launch("/search", offlinePhoneWithRealCatalogue()));

  test("is emptied in one tap", async () => {
    await type("Search", "kouglof");
    await press("Clear the search");
    expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
  });

  test("follows the text after 300 ms", async () => {
    await type("Search", "kouglof");
    await wait(0.299);
    expect(screen.getByText("200 recipes")).toBeOnTheScreen();
    await wait(0.001);
    expect(screen.getByText("1 recipe")).toBeOnTheScreen();
  });

  test("has a way out when nothing matches", async () => {
    await type("Search", "choucroute");
    await wait(0.3);
    await press("Clear the filters");
    await wait(0.3);
    expect(screen.getByText("200 recipes")).toBeOnTheScreen();
  });

  test("finds pistache as the nut and as the paste", async () => {
    await press("Filters");
    await type("With the ingredient", "Pistaches");
    await press("Add the ingredient");
    expect(screen.getByRole("button", { name: "Show 6 recipes" })).toBeOnTheScreen();
  });

  test("without nuts, leaves out a tart whose base holds almonds", async () => {
    await type("Search", "tarte citron meringuée");
    await wait(0.3);
    expect(screen.getByText("Tarte au citron meringuée")).toBeOnTheScreen();
    await press("Filters");
    await press("Without nuts", "checkbox");
    await press("Close");
    expect(screen.queryByText("Tarte au citron meringuée")).toBeNull();
  });
});

test.each([
  "/nowhere",
  "/recipe/nothing",
  "/recipe/nothing/cook",
  "/recipe/nothing/note",
  "/category/nothing",
  "/lesson/constructor",
])("the bad link %s shows a way home", async (url) => {
  await launch(url);
  await press("Browse recipes");
  expect(screen.getByText("Categories")).toBeOnTheScreen();
});

test("a screen that throws offers a retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const phone = createPhone();
  const { parts } = phone.bundle;
  const load = parts["recipes/cake"];
  parts["recipes/cake"] = () => JSON.parse("{");
  await launch("/recipe/cake", phone);
  parts["recipes/cake"] = load;
  await press("Retry");
  expect(screen.getByRole("button", { name: "Start cooking" })).toBeOnTheScreen();
});
