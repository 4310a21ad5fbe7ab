import { screen } from "@testing-library/react-native";
import { launch, press, restart, visit } from "../support/app";
import { writeNote } from "../support/errands";

describe("10. a saved note", () => {
  test("is shown after a restart", async () => {
    const phone = await launch("/recipe/cake");
    await writeNote("Moins de sucre");
    await restart("/recipe/cake", phone);
    expect(screen.getByText("Moins de sucre")).toBeOnTheScreen();
  });

  test("is gone for good once deleted", async () => {
    const phone = await launch("/recipe/cake");
    await writeNote("Moins de sucre");
    for (const button of ["Note", "Delete", "Delete the note"]) await press(button);
    await restart("/recipe/cake", phone);
    expect(screen.queryByText("Moins de sucre")).toBeNull();
  });
});

describe("12. Delete all my data", () => {
  async function makeDataThenDeleteIt() {
    const phone = await launch("/recipe/cake");
    await writeNote("Moins de sucre");
    await press("Favourite: Cake", "checkbox");
    for (const button of ["Add to shopping list", "Share", "Share…", "Plan"]) await press(button);
    await press("Remind me when to work", "switch");
    for (const button of ["Back", /Enfournez/, "Start timer (25:00)", "Leave Cooking mode", "Back"])
      await press(button);
    expect(phone.alerts.pending()).toHaveLength(2);

    await visit("/settings");
    await press("Delete all my data");
    await press("Delete everything");
    return phone;
  }

  test("leaves only the settings in storage", async () => {
    const phone = await makeDataThenDeleteIt();
    expect(phone.userStorage.keys()).toEqual(["settings"]);
  });

  test("empties Home of favourites, notes, plans, progress and timers", async () => {
    await makeDataThenDeleteIt();
    await visit("/");
    expect(screen.queryByText(/Cake|My notebook/)).toBeNull();
  });

  test("empties the shopping list", async () => {
    await makeDataThenDeleteIt();
    await visit("/shopping");
    expect(screen.getByText("Your list is empty — add a recipe")).toBeOnTheScreen();
  });

  test("cancels every notification", async () => {
    const phone = await makeDataThenDeleteIt();
    expect(phone.alerts.pending()).toEqual([]);
  });

  test("leaves the catalogue intact", async () => {
    await makeDataThenDeleteIt();
    await visit("/");
    expect(screen.getByRole("button", { name: "Mignardises 3 recipes" })).toBeOnTheScreen();
  });
});
