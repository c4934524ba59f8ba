export * from "./device-check";
