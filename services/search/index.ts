export * from "./marks/marks";
export * from "./matching/matching";
export * from "./search";
export * from "./terms/terms";
export * from "./stems/stems";
