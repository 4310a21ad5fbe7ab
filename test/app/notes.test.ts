import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { launch, press, restart, type, wait } from "../support/app";

let phone;

beforeEach(async () => {
  phone = await launch("/recipe/cake");
  await press("Note");
  await type("My note", "Moins de sucre");
});

test.each([
  ["the Back button", () => press("Back")],
  ["the phone's own Back", () => act(() => router.back())],
  ["a link that closes every screen", () => act(() => router.dismissAll())],
])("leaving unsaved text by %s asks first", async (_way, leave) => {
  await leave();
  await wait(0);
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("'Keep writing' keeps the text", async () => {
  await press("Back");
  await press("Keep writing");
  expect(screen.getByLabelText("My note")).toHaveDisplayValue("Moins de sucre");
});

test("'Discard' leaves and forgets the text", async () => {
  for (const button of ["Back", "Discard", "Note"]) await press(button);
  expect(screen.getByLabelText("My note")).toHaveDisplayValue("");
});

test("unsaved text outlives a killed app", async () => {
  await restart("/recipe/cake/note", phone);
  expect(screen.getByLabelText("My note")).toHaveDisplayValue("Moins de sucre");
});

test("a failed save is reported, and the text stays on screen", async () => {
  phone.userStorage.writesLeft = 0;
  await press("Save");
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("My note")).toHaveDisplayValue("Moins de sucre");
});

test("a paste past the limit is not cut", async () => {
  await type("My note", "a".repeat(2100));
  expect(screen.getByRole("alert")).toHaveTextContent("100 characters too many");
});

test("a note past the limit cannot be saved", async () => {
  await type("My note", "a".repeat(2001));
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("an emoji and an accented letter count as one character each", async () => {
  await type("My note", "🍰e\u0301");
  expect(screen.getByText("2 / 2000")).toBeOnTheScreen();
});
