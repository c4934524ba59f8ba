export * from "./archive";
export * from "./outcome";
