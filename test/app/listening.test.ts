import { act, screen } from "@testing-library/react-native";
import { createPhone } from "../fakes/phone";
import { launch, leaveAppFor, press, say, visit, wait } from "../support/app";

const cook = (voice = {}) => launch("/recipe/cake/cook", createPhone({ voice }));

test("listening stops in the background", async () => {
  const phone = await cook();
  await act(() => phone.system.setForeground(false));
  expect(phone.voiceInput.isListening).toBe(false);
});

test("listening resumes on return", async () => {
  const phone = await cook();
  await leaveAppFor(30, phone);
  expect(phone.voiceInput.isListening).toBe(true);
});

test.each(["Leave Cooking mode", "Note"])("listening stops after '%s'", async (button) => {
  const phone = await cook();
  await press(button);
  expect(phone.voiceInput.isListening).toBe(false);
});

test("the mic indicator switches listening off", async () => {
  const phone = await cook();
  await press("Voice control, Listening", "switch");
  expect(phone.voiceInput.isListening).toBe(false);
});

test("with voice control off there is no prompt and no banner", async () => {
  const phone = await launch("/settings", createPhone({ voice: { access: "not-asked" } }));
  await press("Voice control", "switch");
  await visit("/recipe/cake/cook");
  expect(phone.voiceInput.prompts).toBe(0);
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a phone with no recogniser has a banner of its own", async () => {
  await cook({ access: "unavailable" });
  expect(screen.getByRole("alert")).toHaveTextContent(/recognition is missing/);
});

test("listening starts on return from allowing the microphone in Settings", async () => {
  const phone = await cook({ access: "microphone-denied" });
  phone.voiceInput.access = "granted";
  await leaveAppFor(10, phone);
  expect(phone.voiceInput.isListening).toBe(true);
});

test("the app does not obey its own voice", async () => {
  const phone = await cook();
  phone.speech.say.mockReturnValue(new Promise(() => {}));
  await say(phone, "répète");
  await say(phone, "suivant");
  expect(screen.getByText("Step 1/4")).toBeOnTheScreen();
});

test("each new step is read aloud when asked for", async () => {
  const phone = await cook();
  await press("Voice commands");
  await press("Read each step aloud", "switch");
  await say(phone, "suivant");
  await wait(0);
  expect(phone.speech.say).toHaveBeenLastCalledWith("Ajoutez le sucre.");
});

test("the help says when the voice goes over the network", async () => {
  await cook({ frenchModel: "unsupported" });
  await press("Voice commands");
  expect(screen.getByText(/sends your voice over the network/)).toBeOnTheScreen();
});

test("Settings offers Android's French model", async () => {
  await launch("/settings", createPhone({ voice: { frenchModel: "downloadable" } }));
  await press("Download offline French");
  expect(screen.getByText(/has offline French/)).toBeOnTheScreen();
});
