export * from "./open-app";
