import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { SingleBar } from "cli-progress";
import Tinypool from "tinypool";
import { Fault } from "../faults";
import { shown } from "../files";
import type { keyOf, Order, Original, render } from "./originals";

/** The two tasks of originals.ts, run on all cores. */
export type RenderPool = { keyOf: typeof keyOf; render: typeof render };

const TASKS = new URL("./originals.ts", import.meta.url).href;
/** A new worker takes seconds to load the drawing code, and a step may last half an hour. */
const IDLE_WORKER_MS = 3_600_000;

export async function withRenderPool<T>(work: (pool: RenderPool) => Promise<T>): Promise<T> {
  const workers = new Tinypool({
    // Processes, because tsx does not load TypeScript in Node 20's worker threads.
    runtime: "child_process",
    execArgv: ["--import", import.meta.resolve("tsx")],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: IDLE_WORKER_MS,
  });
  // Ctrl-C ends idle workers too, which harms nothing. A busy worker's end rejects its task.
  workers.on("error", () => {});

  async function run<Result>(
    name: keyof RenderPool,
    input: unknown,
    original: Original,
  ): Promise<Result> {
    try {
      return await workers.run(input, { filename: TASKS, name });
    } catch (error) {
      // A drawing fails because of its code, which the stack locates.
      const { message, stack } = error as Error;
      throw new Fault(`${nameOf(original)}: ${original.kind === "drawing" ? stack : message}`);
    }
  }

  try {
    return await work({
      keyOf: (original) => run("keyOf", original, original),
      render: (order) => run("render", order, order.original),
    });
  } finally {
    await workers.destroy();
  }
}

export async function renderMissing(
  orders: Order[],
  pool: RenderPool,
  label: string,
): Promise<void> {
  const missing = orders.filter(({ target }) => !existsSync(target));
  if (missing.length === 0) return;

  const progress = new SingleBar({
    format: `${label} [{bar}] {value}/{total}, {eta_formatted} left`,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
    etaBuffer: 100,
  });
  progress.start(missing.length, 0);
  try {
    await Promise.all(missing.map((order) => pool.render(order).then(() => progress.increment())));
  } finally {
    progress.stop();
  }
}

function nameOf(original: Original): string {
  if (original.kind !== "drawing") return shown(original.file);
  const { picture } = original;
  if (picture.kind === "cover") return `the cover of ${picture.categoryId}`;
  return `${picture.recipeId}.cook, picture "${picture.kind === "step" ? picture.scene : picture.kind}"`;
}
