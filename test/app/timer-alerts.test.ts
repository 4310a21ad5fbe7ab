import { fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { storedData } from "../fakes/phone";
import { launch, press, restart, wait } from "../support/app";
import { addTimer } from "../support/errands";

const pressOneOf = (name) => async (_phone, dice) => {
  const buttons = screen.queryAllByRole("button", { name });
  if (buttons.length > 0) await fireEvent.press(buttons[dice % buttons.length]);
};

async function start(_phone, dice) {
  if (screen.queryByLabelText("Seconds")) await addTimer("Four", 5 + dice);
}

async function restartOnPanel(phone) {
  await restart("/", phone);
  await press("Timers");
}

test("after any run of timer actions, the phone holds exactly one alert for each running timer", async () => {
  const actions = fc.constantFrom(
    start,
    start,
    start,
    pressOneOf(/^Pause,/),
    pressOneOf(/^Resume,/),
    pressOneOf(/^Cancel,/),
    restartOnPanel,
  );
  const phone = await launch();
  await press("Timers");
  await addTimer("Four", 60);

  for (const [action, dice] of fc.sample(fc.tuple(actions, fc.nat(40)), { seed: 3, numRuns: 40 })) {
    await action(phone, dice);
    await wait(2);
    const running = storedData(phone, "timers").filter(({ state }) => state === "running");
    expect(phone.alerts.pending().map(({ id, at }) => [id, at])).toEqual(
      running.map(({ id, endsAt }) => [id, endsAt]),
    );
  }
});
