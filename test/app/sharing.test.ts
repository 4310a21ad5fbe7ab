import { screen } from "@testing-library/react-native";
import { storedData } from "../fakes/phone";
import { launch, press, restart, type } from "../support/app";

let phone;

beforeEach(async () => {
  phone = await launch("/recipe/cake");
  await press("Share");
});

test("the photo goes with the caption", async () => {
  await press("Take a photo");
  await type("Caption", "Mon premier cake");
  await press("Share…");
  expect(phone.sharing.share).toHaveBeenCalledWith({
    text: "Mon premier cake",
    photoUri: "file:///cache/bake.jpg",
  });
});

test("a denied camera is explained, and sharing stays possible", async () => {
  phone.photoPicker.pick.mockResolvedValue({ status: "denied" });
  await press("Take a photo");
  expect(screen.getByRole("alert")).toHaveTextContent(/still share without a photo/);
  expect(screen.getByRole("button", { name: "Share…" })).toBeEnabled();
});

test("the caption can be copied", async () => {
  await press("Copy caption");
  expect(phone.sharing.copy).toHaveBeenCalledWith("Cake");
});

test("a dismissed system sheet is recorded as such", async () => {
  phone.sharing.share.mockResolvedValue("dismissed");
  await press("Share…");
  expect(storedData(phone, "shares")).toMatchObject([{ target: "dismissed" }]);
});

test("a typed caption is still there after the sheet was closed", async () => {
  await type("Caption", "Mon premier cake");
  await press("Close");
  await press("Share");
  expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Mon premier cake");
});

test("the sheet comes back with the photo when Android ended the app behind the camera", async () => {
  await press("Take a photo");
  phone.photoPicker.recover.mockResolvedValue("file:///cache/recovered.jpg");
  await restart("/", phone);
  await press("Share…");
  expect(phone.sharing.share).toHaveBeenCalledWith({
    text: "Cake",
    photoUri: "file:///cache/recovered.jpg",
  });
});
