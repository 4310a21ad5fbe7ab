import { RoundButton, Text } from "@mitron/ui";
import { launch, press, wait } from "../support/app";
import { addToList } from "../support/errands";

jest.mock("@mitron/ui", () => {
  const ui = jest.requireActual("@mitron/ui");
  return { ...ui, Text: jest.fn(ui.Text), RoundButton: jest.fn(ui.RoundButton) };
});

/** Every text and round button that rendered during the action. */
async function renderedBy(action) {
  Text.mockClear();
  RoundButton.mockClear();
  await action();
  return [...Text.mock.calls, ...RoundButton.mock.calls].map(
    ([props]) => props.children ?? props.label,
  );
}

test("a timer's tick renders its countdowns alone", async () => {
  await launch("/recipe/cake");
  await press(/Enfournez/);
  await press("Start timer (25:00)");
  expect(await renderedBy(() => wait(1))).toEqual(["24:59", "24:59"]);
});

test("ticking a line renders that line alone", async () => {
  await launch();
  await addToList("cake");
  await press("sucre 200 g", "checkbox");
  expect(await renderedBy(() => press("farine 250 g", "checkbox"))).toEqual([
    "farine",
    "250 g",
    "Delete: farine",
  ]);
});

test("starring a card renders that star alone", async () => {
  await launch("/category/mignardises");
  const rendered = await renderedBy(() => press("Favourite: Cake", "checkbox"));
  const newTileOnHome = ["Cake", "10\u00a0min"];
  expect(rendered).toEqual([...newTileOnHome, "Favourite: Cake"]);
});
