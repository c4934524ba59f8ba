export * from "./imports";
export * from "./photo/photo-ai";
