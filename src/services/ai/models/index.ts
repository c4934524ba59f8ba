export * from "./model-library";
export * from "./status";
