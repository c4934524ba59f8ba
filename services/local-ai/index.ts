export * from "./local-ai";
