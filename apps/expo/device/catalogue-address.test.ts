import Constants from "expo-constants";
import { catalogueAddress } from "./catalogue-address";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_CATALOGUE_URL;
});

test.each([
  ["https://recipes.example", "computer.test:8081", "https://recipes.example"],
  ["", "computer.test:8081", "http://computer.test:4310"],
  ["", undefined, null],
])("with the setting “%s” and Metro at %s, the server is %s", (setting, hostUri, address) => {
  process.env.EXPO_PUBLIC_CATALOGUE_URL = setting;
  Constants.expoConfig.hostUri = hostUri;
  expect(catalogueAddress()).toBe(address);
});
