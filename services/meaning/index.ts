export * from "./meaning";
