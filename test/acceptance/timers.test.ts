import { screen } from "@testing-library/react-native";
import { launch, leaveAppFor, press } from "../support/app";
import { addTimer } from "../support/errands";

let phone;

beforeEach(async () => {
  phone = await launch();
  await press("Timers");
});

test("5. a fourth timer is refused", async () => {
  for (const label of ["Four", "Sirop", "Pousse"]) await addTimer(label, 600);
  expect(screen.getByRole("button", { name: "Add timer" })).toBeDisabled();
  expect(screen.getByText("Maximum 3 timers")).toBeOnTheScreen();
});

describe("6. a 10 s timer in the background", () => {
  test("fires its notification at 10 s", async () => {
    const startedAt = Date.now();
    await addTimer("Four", 10);
    await leaveAppFor(15, phone);
    expect(phone.alerts.delivered()).toMatchObject([{ body: "Four", at: startedAt + 10_000 }]);
  });

  test("shows as done on return", async () => {
    await addTimer("Four", 10);
    await leaveAppFor(15, phone);
    expect(screen.getByText("Done")).toBeOnTheScreen();
  });
});
