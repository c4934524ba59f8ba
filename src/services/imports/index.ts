export * from "./imports";
export * from "./photo/photo-ai";
export type { Arrival } from "./arrivals";
