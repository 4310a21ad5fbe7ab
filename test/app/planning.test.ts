import { act, screen } from "@testing-library/react-native";
import { launch, press, restart, wait } from "../support/app";
import { offlinePhoneWithRealCatalogue } from "../support/real-catalogue";

let phone;

// It is Thursday morning, and the planner opens on Friday.
beforeEach(async () => {
  phone = await launch("/recipe/croissants/plan", offlinePhoneWithRealCatalogue());
});

async function planSundayAtNine() {
  await press("A day later");
  await press("A day later");
  await press("9:00", "radio");
}

test("croissants for Sunday at 9 start on Saturday, with no work at night", async () => {
  await planSundayAtNine();
  expect(screen.getByRole("heading", { name: "Saturday 9 January" })).toBeOnTheScreen();
  expect(screen.queryByText("At night")).toBeNull();
});

test("a time that is too soon is refused, with one that works", async () => {
  await press("A day earlier");
  expect(screen.getByText("It is already too late for this time")).toBeOnTheScreen();
  await press(/^Serve on/);
  expect(screen.getByRole("button", { name: "Keep this plan" })).toBeOnTheScreen();
});

test("a time that needs night work says so", async () => {
  await planSundayAtNine();
  for (let quarter = 0; quarter < 8; quarter += 1) await press("A quarter of an hour earlier");
  expect(screen.getByText("This time means working at night")).toBeOnTheScreen();
});

test("a plan with night work still says so once it is kept", async () => {
  await planSundayAtNine();
  for (let quarter = 0; quarter < 8; quarter += 1) await press("A quarter of an hour earlier");
  await press("Keep this plan");
  expect(screen.getByText("This time means working at night")).toBeOnTheScreen();
});

test("a kept plan shows on Home after a restart", async () => {
  await planSundayAtNine();
  await press("Keep this plan");
  await restart("/", phone);
  expect(
    screen.getByRole("button", { name: "Croissants Sunday 10 January, 9:00" }),
  ).toBeOnTheScreen();
});

test("a kept plan says so", async () => {
  await press("Keep this plan");
  expect(screen.getByText("Plan saved")).toBeOnTheScreen();
});

test("a plan that could not be written is not called saved", async () => {
  phone.userStorage.writesLeft = 0;
  await press("Keep this plan");
  expect(screen.queryByText("Plan saved")).toBeNull();
});

describe("reminders", () => {
  beforeEach(async () => {
    await planSundayAtNine();
    await press("Remind me when to work", "switch");
  });

  test("are scheduled again at launch", async () => {
    const reminders = phone.alerts.pending();
    await phone.alerts.replacePending("reminder", []);
    await restart("/", phone);
    expect(reminders.length).toBeGreaterThan(2);
    expect(phone.alerts.pending()).toEqual(reminders);
  });

  test("open their step", async () => {
    const [, second] = phone.alerts.pending();
    await act(() => phone.alerts.tap(second));
    await wait(0);
    expect(screen.getByText(new RegExp(`^Step ${second.target.stepIndex + 1}/`))).toBeOnTheScreen();
  });

  test("go with their plan", async () => {
    await press("Delete this plan");
    expect(phone.alerts.pending()).toEqual([]);
  });
});
