import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { deleteIfPresent } from "./delete-if-present";
import { createMediaFiles } from "./media-files";

jest.useFakeTimers();

const folder = new Directory(
  Platform.select({ ios: Paths.cache, android: Paths.document }),
  "media",
);
const unfinished = new Directory(folder, "unfinished");
const flan = { key: "flan.webp", url: "https://recipes.example/media/flan.webp", bytes: 4 };
const { signal } = new AbortController();
const transfer = jest.spyOn(File, "downloadFileAsync");

function hangUntilAborted(): void {
  transfer.mockImplementation(
    (_url, _file, options) =>
      new Promise((_resolve, reject) => {
        options.signal.addEventListener("abort", () => reject(new Error("aborted")));
      }),
  );
}

beforeEach(() => {
  deleteIfPresent(folder);
  transfer.mockImplementation((_url, file) => file.write("flan"));
});

test("a whole file is kept under its key until removed", async () => {
  const files = createMediaFiles();
  await files.download(flan, signal);
  expect(await files.keys()).toEqual(["flan.webp"]);
  expect(files.uriOf("flan.webp")).toBe(new File(folder, "flan.webp").uri);
  await files.remove(["flan.webp", "never-fetched.webp"]);
  expect(files.uriOf("flan.webp")).toBeNull();
});

test("a fresh install has no keys", async () => {
  expect(await createMediaFiles().keys()).toEqual([]);
});

test("a body of the wrong size is refused", async () => {
  transfer.mockImplementation((_url, file) => file.write("<html>Log in</html>"));
  const files = createMediaFiles();
  await expect(files.download(flan, signal)).rejects.toThrow("19 bytes instead of 4");
  expect(await files.keys()).toEqual([]);
});

test("a transfer that is cut off leaves nothing", async () => {
  transfer.mockImplementation(async (_url, file) => {
    await file.write("fl");
    throw new Error("disk full");
  });
  const files = createMediaFiles();
  await expect(files.download(flan, signal)).rejects.toThrow("disk full");
  expect([await files.keys(), unfinished.list()]).toEqual([[], []]);
});

test("what a killed app left unfinished is cleared", async () => {
  new File(unfinished, "old.webp.7.part").create({ intermediates: true });
  await createMediaFiles().download(flan, signal);
  expect(unfinished.list()).toEqual([]);
});

test("one key can be fetched twice at once", async () => {
  const files = createMediaFiles();
  await Promise.all([files.download(flan, signal), files.download(flan, signal)]);
  expect(await files.keys()).toEqual(["flan.webp"]);
});

test("a transfer is aborted 20 s after its last byte", async () => {
  hangUntilAborted();
  const download = createMediaFiles().download(flan, signal);
  const [, , options] = transfer.mock.lastCall;
  jest.advanceTimersByTime(15_000);
  options.onProgress({ bytesWritten: 1, totalBytes: 4 });
  jest.advanceTimersByTime(19_000);
  expect(options.signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  await expect(download).rejects.toThrow("aborted");
});

test("cancelling aborts the transfer", async () => {
  hangUntilAborted();
  const controller = new AbortController();
  const download = createMediaFiles().download(flan, controller.signal);
  controller.abort();
  await expect(download).rejects.toThrow("aborted");
});

test("a cancellation that the library misses still rejects", async () => {
  const controller = new AbortController();
  const download = createMediaFiles().download(flan, controller.signal);
  controller.abort();
  await expect(download).rejects.toThrow("cancelled");
});
