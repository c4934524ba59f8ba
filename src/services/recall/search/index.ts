export * from "./marks";
export * from "./matching";
export * from "./search";
export * from "./spellings";
export * from "./terms";
export * from "@/services/text/stems";
