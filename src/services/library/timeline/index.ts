export * from "./paragraphs";
export * from "./text-state";
export * from "./timeline";
export * from "./transcript-rows";
