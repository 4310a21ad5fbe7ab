import { readSettings } from "./settings";

test("the server needs no setting", () => {
  expect(readSettings({})).toEqual({ PORT: 4310, DIST_DIR: "dist", LOG_REQUESTS: true });
});

test("a blank variable counts as unset", () => {
  expect(readSettings({ PORT: " ", DIST_DIR: "" })).toEqual(readSettings({}));
});

test.each(["http", "-1", "80.5", "65536"])("PORT=%s is refused by name", (PORT) => {
  expect(() => readSettings({ PORT })).toThrow("PORT must be a port number");
});

test("request logs can be turned off", () => {
  expect(readSettings({ LOG_REQUESTS: "false" }).LOG_REQUESTS).toBe(false);
});
