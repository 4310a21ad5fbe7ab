import * as Synthesiser from "expo-speech";
import { Platform } from "react-native";
import { createSpeech } from "./speech";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.useFakeTimers();

const { speak, stop } = jest.mocked(Synthesiser);

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

test("French is named as each phone expects", () => {
  createSpeech().say("Bonjour");
  const language = Platform.select({ ios: "fr-FR", android: "fr" });
  expect(speak).toHaveBeenCalledWith("Bonjour", expect.objectContaining({ language }));
});

test.each(["onDone", "onStopped", "onError"])("%s ends the sentence", async (callback) => {
  const sentence = createSpeech().say("Bonjour");
  speak.mock.lastCall[1][callback]();
  await expect(sentence).resolves.toBeUndefined();
});

test("a sentence that never reports back is silenced and ended", async () => {
  const sentence = createSpeech().say("Bonjour");
  stop.mockClear();
  jest.advanceTimersByTime(10_000);
  await sentence;
  expect(stop).toHaveBeenCalledTimes(1);
});

test("a cut-off sentence ends, and its late callback does not end the next", async () => {
  const speech = createSpeech();
  const ended: string[] = [];
  for (const text of ["Un", "Deux"]) speech.say(text).then(() => ended.push(text));
  speak.mock.calls[0][1].onStopped();
  await jest.advanceTimersByTimeAsync(0);
  expect(ended).toEqual(["Un"]);
});
