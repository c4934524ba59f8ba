export * from "./notes-ai";
export * from "./notes";
export * from "./tables";
