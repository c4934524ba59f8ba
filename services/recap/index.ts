export * from "./recaps";
