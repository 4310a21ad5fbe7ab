export * from "./catalogue";
export * from "./catalogue-api";
export * from "./ingredient";
export * from "./keys";
export * from "./lessons";
export * from "./parse-catalogue";
export * from "./parts";
export * from "./recipe";
