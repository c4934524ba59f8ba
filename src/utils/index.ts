export * from "./yield-thread";
export * from "./bytes";
export * from "./errors";
export * from "./language";
export * from "./time";
export * from "./vector";
export * from "./log";
export * from "./pace";
