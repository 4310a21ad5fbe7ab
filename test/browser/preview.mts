import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { delimiter, join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { chromium } from "playwright-core";

// Other ports than `npm run dev`, so that both can run at once.
const SERVER_PORT = 4320;
const APP_PORT = 4321;
const BUNDLING_MS = 600_000;

const { resolve } = createRequire(import.meta.url);

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/** Starts the development server, the browser entry and Chromium. */
export async function startPreview() {
  const children = [
    start(".", ["--import", "tsx", "dev/server/main.mts"], {
      PORT: SERVER_PORT,
      HOST: "127.0.0.1",
      TSX_TSCONFIG_PATH: "tools/tsconfig.json",
    }),
    start("dev", [resolve("expo/bin/cli"), "start", "--localhost", "--port", APP_PORT], {
      EXPO_PUBLIC_CATALOGUE_URL: `http://127.0.0.1:${SERVER_PORT}`,
    }),
  ];
  const stopChildren = () => children.map((child) => child.kill());
  process.on("exit", stopChildren);
  await untilServing(`http://127.0.0.1:${SERVER_PORT}/health`);
  await untilServing(`http://localhost:${APP_PORT}`);
  const browser = await chromium.launch({ executablePath: findChromium(), channel: "chrome" });

  return {
    /** A fresh install. `conditions` are the dev panel's switches. */
    async open(path, viewport = PHONE, conditions = {}) {
      const page = await browser.newPage({ viewport, hasTouch: true, reducedMotion: "reduce" });
      await page.addInitScript((values) => Object.assign(sessionStorage, values), conditions);
      await page.goto(`http://localhost:${APP_PORT}${path}`, { timeout: BUNDLING_MS });
      return page;
    },
    async stop() {
      await browser.close();
      stopChildren();
    },
  };
}

export function control(page, name, role = "button") {
  return page.getByRole(role, { name }).filter({ visible: true }).first();
}

function start(cwd, args, env) {
  return spawn(process.execPath, args.map(String), {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

async function untilServing(url) {
  for (let attempt = 0; attempt < 180; attempt += 1) {
    if (await fetch(url).catch(() => null)) return;
    await setTimeout(1000);
  }
  throw new Error(`Nothing answers at ${url}`);
}

/** With neither, Playwright looks for an installed Chrome. */
function findChromium() {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, "chromium"));
  return process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
}
