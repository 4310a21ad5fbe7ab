import { screen, within } from "@testing-library/react-native";
import { launch, press } from "../support/app";
import { addToList, increaseYield } from "../support/errands";

beforeEach(async () => {
  await launch();
  await addToList("cake", "sables");
});

test("3. 200 g and 150 g of butter are one line of 350 g under dairy", () => {
  const dairy = within(screen.getByRole("heading", { name: "Dairy" }).parent);
  expect(dairy.getByRole("checkbox", { name: /beurre/ })).toHaveAccessibleName("beurre 350 g");
});

test("4. a ticked line follows a change of yield and stays ticked", async () => {
  await press("beurre 350 g", "checkbox");
  await press(/^Cake/);
  await increaseYield(3);
  await press("Close");
  expect(screen.getByRole("checkbox", { name: "beurre 450 g" })).toBeChecked();
});
