import { readCollection } from "@mitron/app/storage/collection";
import { COLLECTIONS } from "@mitron/app/storage/collections";
import { screen } from "@testing-library/react-native";
import fc from "fast-check";
import { createPhone } from "../fakes/phone";
import { createFakeStorage } from "../fakes/storage";
import versionOne from "../samples/user-data-v1.json";
import { launch, press, restart } from "../support/app";

const asTexts = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
const phoneHolding = (texts) => createPhone({ userStorage: createFakeStorage(texts) });
const setAsideTexts = ({ userStorage }) =>
  userStorage
    .keys()
    .filter((key) => key.startsWith("set-aside/"))
    .map(userStorage.get);

test.each(Object.values(COLLECTIONS))("version 1 of $key opens whole", (collection) => {
  const reading = readCollection(createFakeStorage(asTexts(versionOne)), collection);
  expect(reading).toEqual({ value: versionOne[collection.key].data, isDamaged: false });
});

describe("one bad note of twenty", () => {
  const notes = Array.from({ length: 20 }, (_, index) => ({
    recipeId: `recipe-${index}`,
    title: "Cake",
    text: index === 7 ? null : "Moins de sucre",
    updatedAt: 0,
  }));
  const texts = asTexts({ notes: { version: 1, data: notes } });

  test("leaves nineteen to read", async () => {
    await launch("/notebook", phoneHolding(texts));
    expect(screen.getAllByText("Moins de sucre")).toHaveLength(19);
  });

  test("is reported", async () => {
    await launch("/", phoneHolding(texts));
    expect(screen.getByText(/unreadable data was set aside/)).toBeOnTheScreen();
  });

  test("is set aside once, however often the app restarts", async () => {
    const phone = await launch("/", phoneHolding(texts));
    await restart("/", phone);
    expect(setAsideTexts(phone)).toEqual([texts.notes]);
  });
});

test.each([
  ["cut-off text", '{"version":1,"data":[{"recipeId":"ca'],
  ["a later format", '{"version":2,"data":{"cake":true}}'],
])("%s is never overwritten, even if the disk was full at launch", async (_kind, text) => {
  const phone = phoneHolding({ favourites: text });
  phone.userStorage.writesLeft = 0;
  await launch("/recipe/cake", phone);
  phone.userStorage.writesLeft = Number.POSITIVE_INFINITY;
  await press("Favourite: Cake", "checkbox");
  expect(setAsideTexts(phone)).toEqual([text]);
});

test("whatever is stored reads as a valid value", () => {
  const enveloped = fc.jsonValue().map((data) => JSON.stringify({ version: 1, data }));
  const collections = fc.constantFrom(...Object.values(COLLECTIONS));
  fc.assert(
    fc.property(collections, fc.oneof(fc.string(), fc.json(), enveloped), (collection, text) => {
      const { value } = readCollection(createFakeStorage({ [collection.key]: text }), collection);
      expect(collection.schema.safeParse(value).success).toBe(true);
    }),
    { seed: 7, numRuns: 500 },
  );
});
