import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photoPicker } from "./photo-picker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const picker = jest.mocked(ImagePicker);
const original = new File(Paths.cache, "ImagePicker", "flan.heic");
const copy = new File(Paths.cache, "ImageManipulator", "flan.jpg");
const picked = { canceled: false, assets: [{ uri: original.uri }] };
const saveAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  for (const file of [original, copy]) file.create({ intermediates: true, overwrite: true });
  saveAsync.mockResolvedValue({ uri: copy.uri });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  picker.launchImageLibraryAsync.mockResolvedValue(picked);
});

test("a library photo comes back as a new JPEG", async () => {
  expect(await photoPicker.pick("library")).toEqual({ status: "picked", uri: copy.uri });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("the picker's copy, which holds a position, is deleted", async () => {
  await photoPicker.pick("library");
  expect(original.exists).toBe(false);
});

test("a denied camera is not opened", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.pick("camera")).toEqual({ status: "denied" });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a phone with no camera app reports a failure", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue(new Error("no activity"));
  expect(await photoPicker.pick("camera")).toEqual({ status: "failed" });
});

test("closing the picker is a cancellation", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pick("library")).toEqual({ status: "cancelled" });
});

test("a photo picked while Android ended the app is recovered", async () => {
  picker.getPendingResultAsync.mockResolvedValue(picked);
  expect(await photoPicker.recover()).toBe(copy.uri);
});

test("forgetting deletes every copy", async () => {
  await photoPicker.forget();
  expect([original.exists, copy.exists]).toEqual([false, false]);
});
