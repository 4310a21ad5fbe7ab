import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

type Ending = { code: number | null; output: string };
export type RealServer = { url: string; ended: Promise<Ending>; stop(): Promise<Ending> };

/** Runs the production entry on loopback, over a folder that holds `files`. */
export async function runRealServer(
  files: Record<string, string | Buffer>,
  variables: Record<string, string> = {},
): Promise<RealServer> {
  const folder = mkdtempSync(join(tmpdir(), "mitron-dist-"));
  mkdirSync(join(folder, "media"));
  for (const [path, content] of Object.entries(files)) writeFileSync(join(folder, path), content);

  const server = spawn(process.execPath, ["--import", "tsx", "packages/api/src/main.ts"], {
    cwd: join(__dirname, "../.."),
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", DIST_DIR: folder, ...variables },
  });
  const output: string[] = [];
  for (const stream of [server.stdout, server.stderr])
    stream.on("data", (text) => output.push(text));
  const ended = once(server, "close").then(([code]) => {
    rmSync(folder, { recursive: true });
    return { code, output: output.join("") };
  });

  await Promise.race([once(server.stdout, "data"), ended]);
  return {
    url: output.join("").match(/http:\S+/)?.[0] ?? "",
    ended,
    stop() {
      server.kill();
      return ended;
    },
  };
}
