export * from "./marks";
export * from "./matching";
export * from "./search";
export * from "./terms";
export * from "@/services/text/stems";
