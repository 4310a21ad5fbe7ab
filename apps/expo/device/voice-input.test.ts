import { EventEmitter } from "node:events";
import type { VoiceEvent } from "@mitron/domain/services";
import { setAudioModeAsync } from "expo-audio";
import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { createVoiceInput } from "./voice-input";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: { addListener: jest.fn(), start: jest.fn(), abort: jest.fn() },
}));
jest.useFakeTimers();

function startRun() {
  jest.clearAllMocks();
  const phone = new EventEmitter();
  jest.mocked(recogniser.addListener).mockImplementation((name, listener) => {
    phone.on(name, listener);
    return { remove: () => phone.off(name, listener) };
  });
  const voiceInput = createVoiceInput();
  const events: VoiceEvent[] = [];
  const unsubscribe = voiceInput.subscribe((event) => events.push(event));
  voiceInput.start({ mode: "on-device", hints: ["suivant"] });
  return { phone, voiceInput, events, unsubscribe };
}

test("a run is continuous French that leaves the speaker at full volume", () => {
  startRun();
  expect(jest.mocked(recogniser.start).mock.lastCall[0]).toMatchObject({
    lang: "fr-FR",
    continuous: true,
    interimResults: true,
    requiresOnDeviceRecognition: true,
    contextualStrings: ["suivant"],
    iosCategory: {
      category: "playAndRecord",
      mode: "default",
      categoryOptions: expect.arrayContaining(["defaultToSpeaker"]),
    },
  });
});

test.each([
  ["result", { isFinal: false, results: [{ transcript: "aide" }] }, "aide", false],
  ["result", { isFinal: true, results: [] }, "", true],
  ["nomatch", null, "", true],
])("%s %j becomes a transcript", (name, payload, text, isFinal) => {
  const { phone, events } = startRun();
  phone.emit(name, payload);
  expect(events).toEqual([{ type: "transcript", text, isFinal }]);
});

test.each([
  ["no-speech", "silence"],
  ["network", "passing"],
  ["interrupted", "interrupted"],
  ["service-not-allowed", "no-recogniser"],
  ["language-not-supported", "no-french"],
])("the error %s is reported as %s", (error, failure) => {
  const { phone, events } = startRun();
  phone.emit("error", { error });
  expect(events).toEqual([{ type: "error", failure }]);
});

test("the echo of an abort is not an error", () => {
  const { phone, events } = startRun();
  phone.emit("error", { error: "aborted" });
  expect(events).toEqual([]);
});

test("nothing is reported after unsubscribing", () => {
  const { phone, events, unsubscribe } = startRun();
  phone.emit("start");
  unsubscribe();
  phone.emit("end");
  expect(events).toEqual([{ type: "start" }]);
});

test("a microphone that opens after its abort is closed again", () => {
  const { phone, voiceInput } = startRun();
  voiceInput.abort();
  phone.emit("start");
  expect(recogniser.abort).toHaveBeenCalledTimes(2);
});

test("releasing restores playback that ignores the mute switch", () => {
  startRun().voiceInput.release();
  jest.runAllTimers();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test("the audio mode is left alone when listening starts again at once", () => {
  const { voiceInput } = startRun();
  voiceInput.release();
  voiceInput.start({ mode: "network", hints: [] });
  jest.runAllTimers();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
