import { z } from "zod";
import type { Recipe } from "../catalogue";
import { firstRestfulServing, firstServing, type ScheduledTask, schedule } from "./schedule";
import { tasksOf, totalMs } from "./tasks";

/** Work done in one go. Times are epoch milliseconds. */
export const planBlockSchema = z.object({
  /** Its preparation's. */
  title: z.string().min(1),
  preparationIndex: z.int().nonnegative(),
  /** Its first step. */
  stepIndex: z.int().nonnegative(),
  start: z.number(),
  end: z.number(),
  /** Runs from the block's `end` to the next block, or to serving. */
  wait: z.object({ kind: z.enum(["bake", "rest"]), end: z.number() }).nullable(),
  /** Whether its work or its baking reaches into the night. */
  atNight: z.boolean(),
});
export type PlanBlock = z.infer<typeof planBlockSchema>;

export type Plan = {
  status: "fine" | "nightWork" | "tooLate";
  /** Empty when it is too late. */
  blocks: PlanBlock[];
  /** The first later time that works. Null for a fine plan, or if no time spares the night. */
  earliestServeAt: number | null;
};

/** Plans back from `serveAt`, in the phone's local time, starting no earlier than `now`. */
export function planBake(recipe: Recipe, serveAt: number, now: number): Plan {
  const tasks = tasksOf(recipe);
  if (now + totalMs(tasks, "shortestMs") > serveAt) {
    const earliestServeAt = firstRestfulServing(tasks, serveAt, now) ?? firstServing(tasks, now);
    return { status: "tooLate", blocks: [], earliestServeAt };
  }

  const blocks = schedule(tasks, serveAt, now).map(toBlock);
  if (statusOf(blocks) === "fine") return { status: "fine", blocks, earliestServeAt: null };
  return { status: "nightWork", blocks, earliestServeAt: firstRestfulServing(tasks, serveAt, now) };
}

export function statusOf(blocks: PlanBlock[]): "fine" | "nightWork" {
  return blocks.some(({ atNight }) => atNight) ? "nightWork" : "fine";
}

function toBlock({ task, start, until, atNight }: ScheduledTask): PlanBlock {
  const { title, preparationIndex, stepIndex, workMs, waitKind } = task;
  const wait = waitKind && { kind: waitKind, end: until };
  return { title, preparationIndex, stepIndex, start, end: start + workMs, wait, atNight };
}
