import { screen } from "@testing-library/react-native";
import { launch, press, restart, say, type, visit } from "../support/app";
import { increaseYield } from "../support/errands";
import { offlinePhoneWithRealCatalogue } from "../support/real-catalogue";

async function scaleToRing(diameter) {
  await press("Scale to my mould");
  await type("Diameter", diameter);
  await press("Scale the recipe");
}

async function scaleToFlour(amount) {
  await press("250 g farine");
  await type("I have", amount);
  await press("Scale the recipe");
}

describe("a 20 cm cake with 250 g of flour", () => {
  let phone;
  beforeEach(async () => {
    phone = await launch("/recipe/cake");
  });

  test("stops at 24 people", async () => {
    await increaseYield(18);
    expect(screen.getByRole("button", { name: "Increase the yield" })).toBeDisabled();
  });

  test("says that times do not scale once the yield differs", async () => {
    await increaseYield(1);
    expect(screen.getByText(/Times and temperatures do not scale/)).toBeOnTheScreen();
  });

  test("suggests a larger ring for more guests", async () => {
    await increaseYield(3);
    expect(screen.getByText("Mould: 24 cm ring")).toBeOnTheScreen();
  });

  test("takes 1.44 times as much in a 24 cm ring", async () => {
    await scaleToRing("24");
    expect(screen.getByText("360 g")).toBeOnTheScreen();
  });

  test("serves about 9 in a 24 cm ring", async () => {
    await scaleToRing("24");
    expect(screen.getByText("About 9 people")).toBeOnTheScreen();
  });

  test("opens after a restart in the ring that was shopped for", async () => {
    await scaleToRing("24");
    await press("Add to shopping list");
    await restart("/recipe/cake", phone);
    expect(screen.getByText("24 cm ring")).toBeOnTheScreen();
  });

  test("shows a rectangle in place of the yield", async () => {
    await press("Scale to my mould");
    await press("Rectangle", "radio");
    await type("Length", "30");
    await type("Width", "22,5");
    await press("Scale the recipe");
    expect(screen.getByText("30 × 22.5 cm rectangle")).toBeOnTheScreen();
  });

  test("refuses a ring out of range, and gives the range", async () => {
    await scaleToRing("8");
    expect(screen.getByRole("alert")).toHaveTextContent(/Minimum: 10 cm ring. Maximum: 63 cm ring/);
  });

  test("carries the ring onto the shopping list", async () => {
    await scaleToRing("24");
    await press("Add to shopping list");
    await visit("/shopping");
    expect(screen.getByRole("button", { name: "Cake 24 cm ring" })).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "farine 360 g" })).toBeOnTheScreen();
  });

  test("carries what the baker has into spoken replies", async () => {
    await scaleToFlour("0,125 kg");
    await press("Start cooking");
    await say(phone, "ingrédients");
    expect(phone.speech.say).toHaveBeenLastCalledWith(
      expect.stringMatching(/125\sgrammes de farine, un œuf et demi/),
    );
  });

  test("refuses an amount that is no number", async () => {
    await scaleToFlour("beaucoup");
    expect(screen.getByRole("alert")).toHaveTextContent(/Type a number/);
  });
});

test("a recipe links to its bases, and a base back to it", async () => {
  await launch("/recipe/fraisier", offlinePhoneWithRealCatalogue());
  await press("Génoise");
  expect(screen.getByRole("button", { name: "Fraisier" })).toBeOnTheScreen();
});
