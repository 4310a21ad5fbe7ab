export * from "./actions";
export * from "./format";
export * from "./settle";
export * from "./timer";
export * from "./typed-duration";
