export * from "./metrics/metrics";
export * from "./palette/palette";
export * from "./scheme/scheme";
export * from "./type/type";
