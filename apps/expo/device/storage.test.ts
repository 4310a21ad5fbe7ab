import { createMMKV } from "react-native-mmkv";
import { createStorage } from "./storage";

jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
}));

test("a store has its own file, which is recovered rather than discarded", () => {
  createStorage("user");
  expect(createMMKV).toHaveBeenCalledWith({ id: "user", recoveryStrategy: "recover-on-error" });
});

test("a store holds what was set and not removed", () => {
  const store = createStorage("user");
  store.set("notes", "[1]");
  store.set("timers", "[2]");
  store.remove("timers");
  expect(store.keys().map((key) => [key, store.get(key)])).toEqual([["notes", "[1]"]]);
});
