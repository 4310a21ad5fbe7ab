import { screen } from "@testing-library/react-native";
import { cake, fixtureCatalogue, shortbread } from "../../dev/fixture/catalogue";
import { bundleOf, createPhone } from "../fakes/phone";
import { launch, press, restart, visit, wait } from "../support/app";
import { aLine, anIngredient, aRecipe, aStep, butter } from "../support/builders";
import { addToList, writeNote } from "../support/errands";

function phoneWithUpdate(update = fixtureCatalogue(13, [cake, aRecipe({ title: "Tuiles" })])) {
  const phone = createPhone();
  phone.catalogueApi.catalogue = update;
  return phone;
}

const shownVersion = () =>
  Number(screen.getByText(/^Catalogue \d+/).props.children.match(/\d+/)[0]);

test("launch reads no recipe's steps", async () => {
  const phone = await launch();
  expect(phone.bundle.parts["recipes/cake"]).not.toHaveBeenCalled();
});

test("a new recipe can be found, offline and after a restart", async () => {
  const phone = await launch("/", phoneWithUpdate());
  phone.catalogueApi.trouble = "offline";
  await restart("/search", phone);
  expect(screen.getByText("Tuiles")).toBeOnTheScreen();
});

test.each([
  ["a time-out", (phone) => Object.assign(phone.catalogueApi, { trouble: "time-out" })],
  ["a 500", (phone) => Object.assign(phone.catalogueApi, { trouble: "status-500" })],
  [
    "an older version",
    (phone) => Object.assign(phone.catalogueApi, { catalogue: fixtureCatalogue(11) }),
  ],
  [
    "no recipes",
    (phone) => Object.assign(phone.catalogueApi, { catalogue: fixtureCatalogue(14, []) }),
  ],
  [
    "an unknown ingredient",
    (phone) =>
      phone.catalogueApi.catalogue.recipes.splice(0, 1, {
        ...cake,
        ingredientLines: cake.ingredientLines.map(() => aLine(anIngredient("tonka"), 1)),
      }),
  ],
  ["a full disk", (phone) => Object.assign(phone.catalogueStorage, { writesLeft: 4 })],
])("%s leaves the last good catalogue", async (_trouble, cause) => {
  const phone = await launch("/", phoneWithUpdate());
  const stored = new Map(phone.catalogueStorage.texts);
  phone.catalogueApi.catalogue = fixtureCatalogue(14);
  cause(phone);
  await restart("/settings", phone);
  await wait(6);
  expect(shownVersion()).toBe(13);
  expect(phone.catalogueStorage.texts).toEqual(stored);
});

test("a kill in mid-update leaves the last good catalogue", async () => {
  const phone = await launch("/", phoneWithUpdate());
  phone.catalogueApi.catalogue = fixtureCatalogue(14);
  // A killed app writes some parts and tidies nothing up.
  Object.assign(phone.catalogueStorage, { writesLeft: 4, remove() {} });
  await restart("/", phone);
  phone.catalogueApi.trouble = "offline";
  await restart("/settings", phone);
  expect(shownVersion()).toBe(13);
});

test("a stored catalogue that has lost a part gives way to the bundled one", async () => {
  const phone = await launch("/", phoneWithUpdate());
  phone.catalogueStorage.remove("13/recipes/cake");
  phone.catalogueApi.trouble = "offline";
  await restart("/settings", phone);
  expect(shownVersion()).toBe(12);
});

test("a newer bundle wins over the stored and remote catalogues", async () => {
  const phone = await launch("/", phoneWithUpdate());
  await restart("/settings", { ...phone, bundle: bundleOf(fixtureCatalogue(14)) });
  expect(shownVersion()).toBe(14);
});

test("an open recipe keeps its steps during an update", async () => {
  await launch(
    "/recipe/cake/cook",
    phoneWithUpdate(fixtureCatalogue(13, [{ ...cake, steps: [aStep()] }])),
  );
  await press("Next");
  expect(screen.getByText("Step 2/4")).toBeOnTheScreen();
});

test("the shopping list follows a corrected recipe", async () => {
  const phone = await launch();
  await addToList("sables");
  phone.catalogueApi.catalogue = fixtureCatalogue(13, [
    { ...shortbread, ingredientLines: [aLine(butter, 175)] },
  ]);
  await restart("/shopping", phone);
  expect(screen.getByRole("checkbox", { name: "beurre 175 g" })).toBeOnTheScreen();
});

describe("a withdrawn recipe", () => {
  beforeEach(async () => {
    const phone = await launch();
    await addToList("cake", "sables");
    await visit("/recipe/cake");
    await writeNote("Moins de sucre");
    await press("Favourite: Cake", "checkbox");
    await press(/Enfournez/);
    await press(/Start timer/);
    phone.catalogueApi.catalogue = fixtureCatalogue(13, [shortbread]);
    await restart("/", phone);
  });

  test("keeps its title, its star and its note", async () => {
    await press(/My notebook/);
    await press("Cake Recipe no longer available");
    expect(screen.getByRole("checkbox", { name: "Favourite: Cake" })).toBeChecked();
    expect(screen.getByText("Moins de sucre")).toBeOnTheScreen();
  });

  test("keeps its share of the shopping list, and its chip says why", async () => {
    await visit("/shopping");
    expect(screen.getByRole("checkbox", { name: "beurre 350 g" })).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: /^Cake.*Recipe no longer available/ }),
    ).toBeOnTheScreen();
  });

  test("keeps its timer, which says why", async () => {
    await press(/Cake, step 3/);
    expect(screen.getByText("Recipe no longer available")).toBeOnTheScreen();
  });
});
