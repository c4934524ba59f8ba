export * from "./translation";
