export { NIGHT_ENDS_HOUR, NIGHT_STARTS_HOUR } from "./daytime";
export { type Plan, type PlanBlock, planBake, planBlockSchema } from "./plan-bake";
export { blocksToRemind, MAX_PLANS_WITH_REMINDERS } from "./reminders";
