import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { SingleBar } from "cli-progress";
import Tinypool from "tinypool";
import { Fault } from "./faults";
import { shown } from "./files";
import { type Original, toRenderJob } from "./originals";
import type { RenderJob } from "./render";

export type RenderPool = {
  render(job: RenderJob, target: string): Promise<void>;
  close(): Promise<void>;
};
type Order = { original: Original; target: string };

export function createRenderPool(): RenderPool {
  const pool = new Tinypool({
    filename: new URL("./render.ts", import.meta.url).href,
    // Processes, because tsx does not load TypeScript in Node 20's worker threads.
    runtime: "child_process",
    execArgv: ["--import", import.meta.resolve("tsx")],
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: 10_000,
  });
  return { render: (job, target) => pool.run({ job, target }), close: () => pool.destroy() };
}

/** Makes each target that does not exist yet, on all cores. */
export async function renderMissing(orders: Order[], label: string): Promise<void> {
  const queue = orders.filter(({ target }) => !existsSync(target));
  if (queue.length === 0) return;

  const pool = createRenderPool();
  const failures: string[] = [];
  const progress = new SingleBar({
    format: `${label} [{bar}] {value}/{total}, {eta_formatted} left`,
    noTTYOutput: true,
    notTTYSchedule: 30_000,
    etaBuffer: 100,
  });

  // Each lane draws one SVG at a time, so that thousands never wait in memory together.
  async function runLane(): Promise<void> {
    for (let order = queue.pop(); order; order = queue.pop()) {
      try {
        await pool.render(await toRenderJob(order.original), order.target);
        progress.increment();
      } catch (error) {
        failures.push(`${nameOf(order.original)}: ${error}`);
        queue.length = 0;
      }
    }
  }

  progress.start(queue.length, 0);
  await Promise.all(Array.from({ length: availableParallelism() }, runLane));
  progress.stop();
  await pool.close();
  if (failures.length > 0) throw new Fault(failures.join("\n"));
}

function nameOf(original: Original): string {
  return original.kind === "drawing" ? JSON.stringify(original.picture) : shown(original.file);
}
