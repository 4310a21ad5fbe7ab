import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { storedData } from "../fakes/phone";
import { kill, launch, leaveAppFor, press, visit, wait } from "../support/app";
import { addTimer, increaseYield } from "../support/errands";

let phone;

describe("from the panel", () => {
  beforeEach(async () => {
    phone = await launch();
    await press("Timers");
  });

  test("a timer goes on counting behind another app", async () => {
    await addTimer("Four", 300);
    await leaveAppFor(120, phone);
    expect(screen.getByText("03:00")).toBeOnTheScreen();
  });

  test("a timer goes on counting while the app is not running", async () => {
    await addTimer("Four", 300);
    await kill();
    await wait(120);
    await launch("/", phone);
    expect(screen.getByText("03:00")).toBeOnTheScreen();
  });

  test("a timer paused at once never alerts", async () => {
    await addTimer("Four", 10);
    await press("Pause, Four");
    await leaveAppFor(60, phone);
    expect(phone.alerts.delivered()).toEqual([]);
  });

  test("a resumed timer alerts after what was left", async () => {
    await addTimer("Four", 60);
    await wait(20);
    await press("Pause, Four");
    await wait(100);
    await press("Resume, Four");
    expect(phone.alerts.pending()).toMatchObject([{ at: Date.now() + 40_000 }]);
  });

  test("+1 min moves the alert", async () => {
    await addTimer("Four", 60);
    await press("+1 min, Four");
    expect(phone.alerts.pending()).toMatchObject([{ at: Date.now() + 120_000 }]);
  });

  test("a duration out of range is refused, and stays typed", async () => {
    await addTimer("Four", 4);
    expect(screen.getByRole("alert")).toHaveTextContent("A timer lasts at least 5 seconds.");
    expect(screen.getByLabelText("Seconds")).toHaveDisplayValue("4");
  });

  test("a timer rings until it is dismissed", async () => {
    await addTimer("Four", 10);
    await wait(10);
    expect(phone.alarm.ringing).toBe("bell");
    await press("Dismiss, Four");
    expect(phone.alarm.ringing).toBeNull();
  });

  test("a timer falls silent after 60 s", async () => {
    await addTimer("Four", 10);
    await wait(10);
    await wait(60);
    expect(phone.alarm.ringing).toBeNull();
  });

  test("a timer still rings when it could not be saved", async () => {
    phone.userStorage.writesLeft = 0;
    await addTimer("Four", 10);
    await wait(10);
    expect(phone.alarm.ringing).toBe("bell");
  });

  test("a finished timer is announced to screen readers", async () => {
    await addTimer("Four", 10);
    await wait(10);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Timer done, Four.",
    );
  });

  test("a timer that ended in the background says how long ago", async () => {
    await addTimer("Four", 10);
    await leaveAppFor(300, phone);
    expect(screen.getByText("4:50 ago")).toBeOnTheScreen();
  });

  test("a timer that ended in the background does not ring again", async () => {
    await addTimer("Four", 10);
    await leaveAppFor(15, phone);
    expect(phone.alarm.ringing).toBeNull();
  });

  test("a timer counts from the tap while the permission prompt is open", async () => {
    phone.alerts.answer = new Promise((resolve) => setTimeout(resolve, 4000, true));
    await addTimer("Four", 10);
    await wait(4);
    expect(phone.alerts.pending()).toMatchObject([{ at: Date.now() + 6000 }]);
  });

  test("refused notifications are asked for once", async () => {
    phone.alerts.answer = false;
    await addTimer("Four", 60);
    await addTimer("Sirop", 60);
    expect(phone.alerts.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("without notifications, a timer that ended in the background rings on return", async () => {
    phone.alerts.answer = false;
    await addTimer("Four", 10);
    await leaveAppFor(15, phone);
    expect(phone.alarm.ringing).toBe("bell");
  });

  test("the phone cannot lock itself while a timer rings", async () => {
    await addTimer("Four", 10);
    await wait(10);
    expect(phone.system.awakeFor).toContain("ringing");
  });

  test("refused notifications bring a hint", async () => {
    phone.alerts.answer = false;
    await addTimer("Four", 60);
    await press("Close");
    expect(screen.getByText(/only ring while Mitron is on screen/)).toBeOnTheScreen();
  });

  test("exact alarms are explained before Android's setting opens", async () => {
    phone.alerts.exact = false;
    await addTimer("Four", 60);
    await press("Close");
    expect(phone.alerts.requestExact).not.toHaveBeenCalled();
    await press("Allow");
    expect(phone.alerts.requestExact).toHaveBeenCalled();
  });

  test("a new sound applies to the timers already running", async () => {
    await addTimer("Four", 60);
    await press("Close");
    await visit("/settings");
    await press("Cuckoo", "radio");
    expect(phone.alerts.pending()).toMatchObject([{ sound: "cuckoo" }]);
  });
});

describe("from a step", () => {
  beforeEach(async () => {
    phone = await launch("/recipe/cake");
    await increaseYield(6);
    await press(/Enfournez/);
    await press("Start timer (25:00)");
  });

  test("its time does not scale with the yield", () => {
    expect(storedData(phone, "timers")).toMatchObject([{ durationSec: 1500 }]);
  });

  test("its countdown takes the button's place", () => {
    expect(screen.getByRole("timer")).toHaveTextContent("25:00");
    expect(screen.queryByRole("button", { name: /Start timer/ })).toBeNull();
  });

  test("its name in the panel leads back from another recipe", async () => {
    await visit("/recipe/sables/cook");
    await press("Timers");
    await press("1 · Cake, step 3", "link");
    expect(screen.getByText("Step 3/4")).toBeOnTheScreen();
  });

  test("its notification closes a sheet that was left open", async () => {
    await press("Leave Cooking mode");
    await press("Scale to my mould");
    await act(() => phone.alerts.tap(phone.alerts.pending()[0]));
    await wait(0);
    expect(screen.getByText("Step 3/4")).toBeOnTheScreen();
  });

  test("its notification launches the app on that step, at that yield", async () => {
    await press("Next");
    await press("Finish");
    await kill();
    await wait(1500);
    await act(() => phone.alerts.tap(phone.alerts.delivered()[0]));
    await launch("/", phone);
    await press("Next");
    expect(screen.getByText("400 g beurre")).toBeOnTheScreen();
  });
});
