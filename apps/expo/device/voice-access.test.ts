import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { getAccess, getFrenchModel, requestAccess } from "./voice-access";

jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(),
  },
}));

const recogniser = jest.mocked(ExpoSpeechRecognitionModule);

beforeEach(() => {
  jest.resetAllMocks();
  recogniser.isRecognitionAvailable.mockReturnValue(true);
  recogniser.getPermissionsAsync.mockResolvedValue({ status: "granted" });
});

test.each([
  ["undetermined", "undetermined", "not-asked"],
  ["denied", "denied", "microphone-denied"],
  ["denied", "undetermined", "speech-denied"],
])("%s overall, with the microphone %s, is %s", async (status, microphone, access) => {
  recogniser.getPermissionsAsync.mockResolvedValue({ status });
  recogniser.getMicrophonePermissionsAsync.mockResolvedValue({ status: microphone });
  expect(await getAccess()).toBe(access);
});

test("only Android is believed when it finds no recogniser", async () => {
  recogniser.isRecognitionAvailable.mockReturnValue(false);
  expect(await getAccess()).toBe(Platform.select({ android: "unavailable", ios: "granted" }));
});

test("access is requested until it is granted, and no longer", async () => {
  recogniser.getPermissionsAsync.mockResolvedValueOnce({ status: "undetermined" });
  await requestAccess();
  await requestAccess();
  expect(recogniser.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["installed", ["fr-FR"], ["fr-FR"]],
  ["downloadable", ["fr-FR"], ["en-US"]],
  ["unsupported", [], []],
])("only Android can say that French is %s", async (android, locales, installedLocales) => {
  recogniser.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
  expect(await getFrenchModel()).toBe(Platform.select({ android, ios: "unknown" }));
});

test("a recogniser that will not list its languages is not an error", async () => {
  recogniser.getSupportedLocales.mockRejectedValue(new Error("error_14"));
  expect(await getFrenchModel()).toBe(Platform.select({ android: "unsupported", ios: "unknown" }));
});
