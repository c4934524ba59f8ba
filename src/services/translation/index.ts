export * from "./translation-ai";
export * from "./translation";
