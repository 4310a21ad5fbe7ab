export { type Plan, type PlanBlock, planBake, planBlockSchema, statusOf } from "./plan-bake";
export { blocksToRemind, MAX_PLANS_WITH_REMINDERS } from "./reminders";
