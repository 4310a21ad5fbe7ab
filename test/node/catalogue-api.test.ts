import { once } from "node:events";
import { createServer, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { createCatalogueApi } from "@mitron/domain/catalogue";
import { aCatalogue, aLine, anIngredient, aRecipe } from "../support/builders";

const json = JSON.stringify(aCatalogue());
let server: Server;

async function clientOf(answer: (response: ServerResponse) => void) {
  server = createServer((_, response) => answer(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createCatalogueApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

test("a version call that gets no answer fails after 5 s", async () => {
  const api = await clientOf(() => {});
  jest.useFakeTimers();
  const version = api.getVersion();
  await once(server, "request");

  jest.advanceTimersByTime(5_000);

  await expect(version).rejects.toThrow("took over 5 s");
});

test("a catalogue that stalls after its first bytes fails after 60 s", async () => {
  const api = await clientOf((response) => response.write(json.slice(0, 100)));
  const realFetch = jest.spyOn(globalThis, "fetch");
  jest.useFakeTimers();
  const catalogue = api.getCatalogue();
  await realFetch.mock.results[0]?.value;

  jest.advanceTimersByTime(60_000);

  await expect(catalogue).rejects.toThrow("took over 60 s");
});

test("a 500 is refused, whatever its body", async () => {
  const api = await clientOf((response) => response.writeHead(500).end(json));
  await expect(api.getCatalogue()).rejects.toThrow("answered 500");
});

test("a body cut off by a lost connection is refused", async () => {
  const api = await clientOf((response) =>
    response.write(json.slice(0, 100), () => response.destroy()),
  );
  await expect(api.getCatalogue()).rejects.toThrow("terminated");
});

test("a Wi-Fi portal's HTML page is refused", async () => {
  const api = await clientOf((response) => response.end("<!doctype html><h1>Bienvenue</h1>"));
  await expect(api.getVersion()).rejects.toThrow("JSON");
});

test("a version that is not a number is refused", async () => {
  const api = await clientOf((response) => response.end('{"version":"13"}'));
  await expect(api.getVersion()).rejects.toThrow("expected number");
});

test("one unknown ingredient refuses the whole catalogue", async () => {
  const recipes = [aRecipe({ ingredientLines: [aLine(anIngredient("safran"), 1)] })];
  const api = await clientOf((response) => response.end(JSON.stringify(aCatalogue({ recipes }))));
  await expect(api.getCatalogue()).rejects.toThrow('unknown ingredient "safran"');
});

test("a catalogue announced as over 50 MB is refused before its body arrives", async () => {
  const api = await clientOf((response) =>
    response.writeHead(200, { "Content-Length": 50_000_001 }).flushHeaders(),
  );
  await expect(api.getCatalogue()).rejects.toThrow("over 50 MB");
});

test("a small download that unpacks to over 50 MB is refused before it ends", async () => {
  const packed = gzipSync(Buffer.alloc(50_000_001, " "));
  const api = await clientOf((response) =>
    response.writeHead(200, { "Content-Encoding": "gzip" }).write(packed),
  );
  await expect(api.getCatalogue()).rejects.toThrow("over 50 MB");
});

test("characters that straddle two chunks arrive whole", async () => {
  const sent = aCatalogue({ recipes: [aRecipe({ description: "…".repeat(100_000) })] });
  const api = await clientOf((response) => response.end(JSON.stringify(sent)));
  expect(await api.getCatalogue()).toEqual(sent);
});
