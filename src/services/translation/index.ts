export * from "./translation-ai";
export * from "./translation";
export * from "./lines";
