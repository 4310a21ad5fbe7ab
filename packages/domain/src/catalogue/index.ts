export * from "./catalogue";
export * from "./ingredient";
export * from "./keys";
export * from "./lessons";
export * from "./parts";
export * from "./recipe";
