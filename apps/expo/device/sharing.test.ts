import { Platform, Share } from "react-native";
import FileShare from "react-native-share";
import { sharing } from "./sharing";

jest.mock("react-native-share", () => ({ open: jest.fn(async () => ({ dismissedAction: true })) }));

const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

test("a photo goes with its caption, through the sheet that can carry it", async () => {
  const target = await sharing.share({ text: "Flan", photoUri: "file:///flan.jpg" });
  const sheet = Platform.select({ ios: share, android: FileShare.open });
  expect(sheet).toHaveBeenCalledWith(
    expect.objectContaining({ message: "Flan", url: "file:///flan.jpg" }),
  );
  expect(target).toBe("system");
});

test.each([
  [{ action: "sharedAction", activityType: "com.example.app" }, "com.example.app"],
  [{ action: "sharedAction", activityType: null }, "system"],
  [{ action: "dismissedAction" }, "dismissed"],
])("the outcome %j has the target %s", async (outcome, target) => {
  share.mockResolvedValueOnce(outcome);
  expect(await sharing.share({ text: "Flan", photoUri: null })).toBe(target);
});
