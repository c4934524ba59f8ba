export * from "./assistant";
