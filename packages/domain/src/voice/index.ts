export * from "./command";
export { findNamed } from "./grammar/names";
export * from "./listener/listener";
export * from "./parse-command";
export * from "./pick-timers";
