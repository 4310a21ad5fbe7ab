export * from "./actions";
export * from "./format";
export * from "./settle";
export * from "./timer";
