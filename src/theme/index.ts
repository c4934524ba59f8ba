export * from "./metrics";
export * from "./palette/palette";
export * from "./scheme";
export * from "./type";
