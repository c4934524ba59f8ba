export * from "./audio/audio";
export * from "./languages/languages";
export * from "./memory/memory";
