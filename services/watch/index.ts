export * from "./watch";
