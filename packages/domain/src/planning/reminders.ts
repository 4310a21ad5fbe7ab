import type { PlanBlock } from "./plan-bake";
import { MINUTE_MS } from "./tasks";

/** After a shorter wait, the cook is still in the kitchen. */
const REAL_BREAK_MS = 30 * MINUTE_MS;

/** iOS keeps 64 pending notifications: five plans of twelve leave room for the three timers. */
export const MAX_PLANS_WITH_REMINDERS = 5;
const MAX_REMINDERS_PER_PLAN = 12;

/** The coming blocks that deserve a reminder, in order. The longest breaks win if there are many. */
export function blocksToRemind(blocks: PlanBlock[], now: number): PlanBlock[] {
  return blocks
    .map((block, position) => {
      const previous = blocks[position - 1];
      return { block, breakMs: previous ? block.start - previous.end : Infinity };
    })
    .filter(({ block, breakMs }) => block.start > now && breakMs >= REAL_BREAK_MS)
    .sort((first, second) => second.breakMs - first.breakMs)
    .slice(0, MAX_REMINDERS_PER_PLAN)
    .map(({ block }) => block)
    .sort((first, second) => first.start - second.start);
}
