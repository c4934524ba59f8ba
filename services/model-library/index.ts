export * from "./model-library";
