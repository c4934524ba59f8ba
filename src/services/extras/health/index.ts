export * from "./health-helper";
