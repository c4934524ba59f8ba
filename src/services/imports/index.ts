export * from "./imports";

export type { Arrival } from "./arrivals";
