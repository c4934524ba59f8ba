export * from "./audio";
export * from "./languages";
export * from "./memory";
