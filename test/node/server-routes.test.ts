import { randomBytes } from "node:crypto";
import { createCatalogueApi } from "@mitron/domain/catalogue";
import { aCatalogue } from "../support/builders";
import { type RealServer, runRealServer } from "./real-server";

const catalogue = aCatalogue();
const video = randomBytes(300_000);
let server: RealServer;

beforeAll(async () => {
  server = await runRealServer({
    "catalogue.json": JSON.stringify(catalogue),
    "media/step.webp": "a picture",
    "media/lesson.mp4": video,
  });
});
afterAll(() => server.stop());

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });
const bodyOf = async (response: Response) => Buffer.from(await response.arrayBuffer());

describe("the app's client", () => {
  test("reads the version", async () => {
    expect(await createCatalogueApi(server.url).getVersion()).toBe(12);
  });

  test("reads the whole catalogue", async () => {
    expect(await createCatalogueApi(server.url).getCatalogue()).toEqual(catalogue);
  });

  test("finds media from an address typed with a final slash", async () => {
    const response = await fetch(createCatalogueApi(`${server.url}/`).mediaUrl("step.webp"));
    expect(await response.text()).toBe("a picture");
  });
});

describe("/catalogue", () => {
  test.each([
    ["gzip, deflate, br", "br"],
    ["gzip", "gzip"],
    ["br;q=0, gzip", "gzip"],
    ["identity", null],
  ])("answers Accept-Encoding: %s with %s", async (accepted, encoding) => {
    const response = await get("/catalogue", { "Accept-Encoding": accepted });
    expect(response.headers.get("Content-Encoding")).toBe(encoding);
    expect(await response.json()).toEqual(catalogue);
  });

  test.each(["/catalogue", "/catalogue/version"])("%s is checked again by caches", async (path) => {
    expect((await get(path)).headers.get("Cache-Control")).toBe("no-cache");
  });
});

describe("/media", () => {
  test.each([
    ["step.webp", "image/webp"],
    ["lesson.mp4", "video/mp4"],
  ])("sends %s as %s, to be cached for ever", async (key, type) => {
    const response = await get(`/media/${key}`);
    await response.arrayBuffer();
    expect(response.headers.get("Content-Type")).toBe(type);
    expect(response.headers.get("Cache-Control")).toContain("immutable");
  });

  test.each([
    ["0-1", 0, 1],
    ["100000-", 100_000, 299_999],
    ["-500", 299_500, 299_999],
  ])("sends the range %s", async (range, start, end) => {
    const response = await get("/media/lesson.mp4", { Range: `bytes=${range}` });
    expect(response.status).toBe(206);
    expect(response.headers.get("Content-Range")).toBe(`bytes ${start}-${end}/300000`);
    expect((await bodyOf(response)).equals(video.subarray(start, end + 1))).toBe(true);
  });

  test("answers 416 with the size to a range past the end", async () => {
    const response = await get("/media/lesson.mp4", { Range: "bytes=300000-" });
    expect([response.status, response.headers.get("Content-Range")]).toEqual([
      416,
      "bytes */300000",
    ]);
  });

  test("sends the whole file when the range was for another one", async () => {
    const response = await get("/media/lesson.mp4", { Range: "bytes=0-1", "If-Range": '"other"' });
    expect((await bodyOf(response)).equals(video)).toBe(true);
  });

  test("answers HEAD with the length and range support", async () => {
    const { headers } = await fetch(`${server.url}/media/lesson.mp4`, { method: "HEAD" });
    expect([headers.get("Content-Length"), headers.get("Accept-Ranges")]).toEqual([
      "300000",
      "bytes",
    ]);
  });

  test.each(["absent.webp", "step", "..%2Fcatalogue.json"])(
    "answers %s with an uncached 404",
    async (key) => {
      const response = await get(`/media/${key}`);
      expect([response.status, response.headers.get("Cache-Control")]).toEqual([404, "no-store"]);
    },
  );
});

test.each(["/catalogue", "/media/step.webp"])("%s answers 304 to its own ETag", async (path) => {
  const etag = (await get(path)).headers.get("ETag");
  expect((await get(path, { "If-None-Match": etag })).status).toBe(304);
});

test.each(["/catalogue", "/media/step.webp", "/absent"])(
  "%s is open to any origin",
  async (path) => {
    expect((await get(path)).headers.get("Access-Control-Allow-Origin")).toBe("*");
  },
);

test("/health gives the version being served", async () => {
  expect(await (await get("/health")).json()).toEqual({ status: "ok", version: 12 });
});
