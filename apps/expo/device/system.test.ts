import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState } from "react-native";
import { createSystem } from "./system";

jest.mock("expo-keep-awake");
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "fr" }]) }));

test.each([
  [["en", "fr"], "en"],
  [["fr", "en"], "fr"],
  [["de", "en"], "fr"],
])("a phone set to %j shows %s", (codes, language) => {
  jest.mocked(getLocales).mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  expect(createSystem().language).toBe(language);
});

test("a prompt over the app is not the background", () => {
  const listener = jest.fn();
  createSystem().onForegroundChange(listener);
  const [, change] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const state of ["inactive", "active", "inactive", "background", "active"]) change(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the screen stays on until the last of two holds ends", () => {
  const tags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => tags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => tags.delete(tag));
  const system = createSystem();
  const releaseFirst = system.keepAwake("cooking");
  const releaseSecond = system.keepAwake("cooking");
  releaseFirst();
  expect(tags.size).toBe(1);
  releaseSecond();
  expect(tags.size).toBe(0);
});
