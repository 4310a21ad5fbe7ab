import { aCatalogue } from "../support/builders";
import { runRealServer } from "./real-server";

const published = { "catalogue.json": JSON.stringify(aCatalogue()) };

// Windows has no signal that asks a process to stop.
const testWithSignals = process.platform === "win32" ? test.skip : test;

test.each([
  ["a missing catalogue", {}, /catalogue.json is missing. Run "npm run build"/],
  ["a cut-off catalogue", { "catalogue.json": '{"version":' }, /is not a valid catalogue/],
  ["invalid rows", { "catalogue.json": JSON.stringify(aCatalogue({ recipes: [] })) }, /recipes/],
])("%s stops the server with its cause", async (_, files, cause) => {
  const server = await runRealServer(files);
  expect(await server.ended).toEqual({ code: 1, output: expect.stringMatching(cause) });
});

test("a port in use stops the server with its cause", async () => {
  const first = await runRealServer(published);
  const second = await runRealServer(published, { PORT: new URL(first.url).port });
  await first.stop();
  expect(await second.ended).toEqual({
    code: 1,
    output: expect.stringContaining("already in use"),
  });
});

testWithSignals("each request is logged with its status", async () => {
  const server = await runRealServer(published);
  await fetch(`${server.url}/media/absent.webp`);
  expect((await server.stop()).output).toMatch(/GET \/media\/absent.webp 404 \d+ ms/);
});

testWithSignals("a download under way finishes before the server stops", async () => {
  const server = await runRealServer({ ...published, "media/long.mp4": Buffer.alloc(20_000_000) });
  const download = await fetch(`${server.url}/media/long.mp4`);

  const ended = server.stop();

  expect((await download.arrayBuffer()).byteLength).toBe(20_000_000);
  expect((await ended).code).toBe(0);
});
