export * from "./audio";
export * from "./languages";
