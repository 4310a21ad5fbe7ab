import { act, fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo } from "react-native";
import { videoPlayer } from "../fakes/expo-video";
import { createPhone } from "../fakes/phone";
import { launch, leaveAppFor, press, restart, swipe, wait } from "../support/app";
import { increaseYield } from "../support/errands";

test("the chosen yield carries into Cooking mode", async () => {
  await launch("/recipe/cake");
  await increaseYield(2);
  await press("Start cooking");
  expect(screen.getByText("333 g farine")).toBeOnTheScreen();
});

test("Home resumes the step and the yield after a restart", async () => {
  const phone = await launch("/recipe/cake");
  await increaseYield(6);
  await press("Start cooking");
  await press("Next");
  await restart("/", phone);
  await press(/Resume at step 2/);
  expect(screen.getByText("100 g sucre")).toBeOnTheScreen();
});

test("a half-made recipe is not resumed at another yield", async () => {
  await launch("/recipe/cake");
  for (const button of ["Start cooking", "Next", "Leave Cooking mode"]) await press(button);
  await increaseYield(1);
  expect(screen.getByRole("button", { name: "Start cooking" })).toBeOnTheScreen();
});

test("a reminder opens at the planned yield, not at that of an earlier look", async () => {
  const phone = await launch("/recipe/cake");
  for (const button of ["Start cooking", "Next", "Leave Cooking mode"]) await press(button);
  await increaseYield(6);
  await press("Plan");
  await press("Remind me when to work", "switch");
  await act(() => phone.alerts.tap(phone.alerts.pending()[0]));
  await wait(0);
  expect(screen.getByText("500 g farine")).toBeOnTheScreen();
});

test("a finished recipe is not offered again", async () => {
  await launch("/recipe/cake/cook");
  for (const button of ["Next", "Next", "Next", "Finish", "Leave Cooking mode"])
    await press(button);
  expect(screen.queryByText(/Resume/)).toBeNull();
});

test("a finished recipe leads straight to Home", async () => {
  await launch("/recipe/sables");
  for (const button of ["Start cooking", "Finish", "Return to Home"]) await press(button);
  expect(screen.getByRole("heading", { name: "Categories" })).toBeOnTheScreen();
});

test("a recipe put away by mistake comes back at its step", async () => {
  await launch("/recipe/cake/cook");
  for (const button of ["Next", "Leave Cooking mode", "Put away: Cake"]) await press(button);
  await fireEvent.press(screen.getByText("Undo"));
  expect(screen.getByText("Resume at step 2")).toBeOnTheScreen();
});

test("a one-step recipe opened by a link can be finished", async () => {
  await launch("/recipe/sables/cook");
  await press("Finish");
  expect(screen.getByText("Finished")).toBeOnTheScreen();
});

test("a step opens its lesson without losing the place", async () => {
  await launch("/recipe/cake/cook");
  for (const button of ["Next", /Blanchir des jaunes/, "Back"]) await press(button);
  expect(screen.getByText("Step 2/4")).toBeOnTheScreen();
});

test("a short swipe changes nothing", async () => {
  await launch("/recipe/cake/cook");
  await swipe(-30);
  expect(screen.getByText("Step 1/4")).toBeOnTheScreen();
});

test("a new step is announced to screen readers", async () => {
  await launch("/recipe/cake/cook");
  await press("Next");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Ajoutez le sucre.");
});

test("the screen stays awake after a trip to another app", async () => {
  const phone = await launch("/recipe/cake/cook");
  await leaveAppFor(60, phone);
  expect(phone.system.awakeFor).toContain("cooking");
});

test("the screen may sleep once Cooking mode is left", async () => {
  const phone = await launch("/recipe/cake/cook");
  await press("Leave Cooking mode");
  expect(phone.system.awakeFor.size).toBe(0);
});

describe("media", () => {
  test("with no server and no download, a picture is 'Available online'", async () => {
    await launch("/recipe/cake/cook", createPhone({ catalogueApi: null }));
    expect(screen.getByText("Available online")).toBeOnTheScreen();
  });

  test("a picture that takes five seconds is 'Available online'", async () => {
    await launch("/recipe/cake/cook");
    await wait(5);
    expect(screen.getByText("Available online")).toBeOnTheScreen();
  });

  test("a late picture replaces the placeholder", async () => {
    await launch("/recipe/cake/cook");
    await wait(6);
    await act(() =>
      screen.getByLabelText("Un fouet dans un cul-de-poule").props.onLoad({ nativeEvent: {} }),
    );
    expect(screen.queryByText("Available online")).toBeNull();
  });

  test("a downloaded video is played from its file", async () => {
    const phone = await launch("/recipe/cake/cook");
    phone.mediaFiles.present.add("blanchir.mp4");
    await press("Next");
    expect(videoPlayer.source.uri).toBe("file:///media/blanchir.mp4");
  });

  test("the next steps' pictures are fetched ahead", async () => {
    const prefetch = jest.spyOn(Image, "prefetch");
    await launch("/recipe/cake/cook");
    expect(prefetch).toHaveBeenCalledWith("https://mitron.example/media/oven.webp");
  });
});
