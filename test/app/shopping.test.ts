import { fireEvent, screen } from "@testing-library/react-native";
import { launch, press, restart, type, visit } from "../support/app";
import { addToList, increaseYield } from "../support/errands";

let phone;

beforeEach(async () => {
  phone = await launch();
  await addToList("cake", "sables");
});

const butter = () => screen.queryByRole("checkbox", { name: /beurre \d+ g/ });

test("totals and ticks survive a restart while the server hangs", async () => {
  await press("beurre 350 g", "checkbox");
  phone.catalogueApi.trouble = "time-out";
  await restart("/shopping", phone);
  expect(screen.getByRole("checkbox", { name: "beurre 350 g" })).toBeChecked();
});

test("adding a recipe straight after a restart keeps the saved list", async () => {
  await restart("/recipe/cake", phone);
  await press("Add to shopping list");
  await visit("/shopping");
  expect(butter()).toHaveAccessibleName("beurre 550 g");
});

test("a ticked line that grows shows the shortfall", async () => {
  await press("beurre 350 g", "checkbox");
  await press(/^Cake/);
  await increaseYield(3);
  await press("Close");
  expect(screen.getByText("100 g more than when ticked")).toBeOnTheScreen();
});

test("removing a chip takes its share away", async () => {
  await press(/^Cake/);
  await press("Remove from the list");
  expect(butter()).toHaveAccessibleName("beurre 150 g");
});

test("Undo brings a deleted line back", async () => {
  await press("Delete: beurre");
  expect(butter()).toBeNull();
  await fireEvent.press(screen.getByText("Undo"));
  expect(butter()).toBeOnTheScreen();
});

test("Clear ticked removes the ticked lines only", async () => {
  await press("beurre 350 g", "checkbox");
  await press("Clear ticked");
  const names = screen
    .getAllByRole("checkbox")
    .map((line) => line.props["aria-label"] ?? line.props.accessibilityLabel);
  expect(names).toEqual(["œufs 3", "farine 250 g", "sucre 200 g"]);
});

test("Clear all can be called off", async () => {
  await press("Clear all");
  await press("Cancel");
  expect(butter()).toBeOnTheScreen();
});

test("Clear all empties the list once confirmed", async () => {
  await press("Clear all");
  await press("Clear the list");
  expect(screen.getByText("Your list is empty — add a recipe")).toBeOnTheScreen();
});

test("a free item is a line of its own", async () => {
  await press("Add an item");
  await type("Item", "beurre");
  await type("Quantity (optional)", "1 pack");
  await press("Add");
  expect(screen.getByRole("checkbox", { name: "beurre 1 pack" })).toBeOnTheScreen();
});

test("a free item that could not be saved stays typed", async () => {
  phone.userStorage.writesLeft = 0;
  await press("Add an item");
  await type("Item", "bougies");
  await press("Add");
  expect(screen.getByLabelText("Item")).toHaveDisplayValue("bougies");
});

test("a line can show which recipes need it", async () => {
  await press("Show each line's recipes", "switch");
  expect(butter()).toHaveTextContent(/Cake, Sablés/);
});

test("2 eggs, 6 yolks and 4 whites take 8 eggs", async () => {
  await press("Clear all");
  await press("Clear the list");
  await addToList("iles-flottantes");
  expect(screen.getByText("That makes 8 eggs to buy")).toBeOnTheScreen();
});

test("the list is sent as text, by aisle and with its ticks", async () => {
  await press("farine 250 g", "checkbox");
  await press("Send the list");
  expect(phone.sharing.share.mock.lastCall[0].text).toContain(
    "Flours and sugars\n☑ farine 250 g\n☐ sucre 200 g",
  );
});
