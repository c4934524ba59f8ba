export * from "./record-audio";
