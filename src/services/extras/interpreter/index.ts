export * from "./interpreter";
