export * from "./timeline";
export * from "./transcript-rows";
