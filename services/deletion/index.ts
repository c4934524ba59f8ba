export * from "./deletion";
