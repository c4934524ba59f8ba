export * from "./photo-ai";
export * from "./imports";
