import { screen } from "@testing-library/react-native";
import { launch, press, restart, wait } from "../support/app";

// The fixture has eight files of 1 MB, and each takes a second.

let phone;

beforeEach(async () => {
  phone = await launch("/settings");
});

async function downloadFor(seconds) {
  await press("Download all media for offline use");
  await wait(seconds);
}

test("the size is shown beforehand", () => {
  expect(screen.getByText("Pictures and videos: 8 MB to download")).toBeOnTheScreen();
});

test("progress is shown", async () => {
  await downloadFor(3);
  expect(screen.getByRole("progressbar", { name: "Downloading: 3 of 8 MB" })).toBeOnTheScreen();
});

test("a finished download says so", async () => {
  await downloadFor(8);
  expect(screen.getByText("All media are on this phone (8 MB)")).toBeOnTheScreen();
});

test("the first failure stops the download", async () => {
  await downloadFor(3);
  phone.catalogueApi.trouble = "status-500";
  await wait(10);
  expect(phone.mediaFiles.requested).toHaveLength(4);
});

test("Retry fetches only what is missing", async () => {
  await downloadFor(3);
  phone.catalogueApi.trouble = "status-500";
  await wait(1);
  phone.catalogueApi.trouble = null;
  phone.mediaFiles.requested = [];
  await press("Retry");
  await wait(10);
  expect(phone.mediaFiles.requested).toHaveLength(5);
});

test("a killed download resumes at launch from the files on disk", async () => {
  await downloadFor(3);
  phone.mediaFiles.requested = [];
  await restart("/", phone);
  await wait(10);
  expect(phone.mediaFiles.requested).toHaveLength(5);
});

test("cancelling keeps the finished files", async () => {
  await downloadFor(3);
  await press("Cancel");
  await wait(10);
  expect(screen.getByText("Pictures and videos: 5 MB to download")).toBeOnTheScreen();
});

test("a phone short of space is told before anything is fetched", async () => {
  phone.mediaFiles.free = 9_000_000;
  await downloadFor(0);
  expect(screen.getByRole("alert")).toHaveTextContent(/not enough space/);
  expect(phone.mediaFiles.requested).toEqual([]);
});

test("downloads can be removed", async () => {
  await downloadFor(8);
  await press("Remove downloads");
  expect(phone.mediaFiles.present.size).toBe(0);
});

test("files that the phone has purged are offered again", async () => {
  await downloadFor(8);
  phone.mediaFiles.present.delete("oven.webp");
  await restart("/settings", phone);
  expect(screen.getByText("Pictures and videos: 1 MB to download")).toBeOnTheScreen();
});
