export * from "./notes-ai";
export * from "./notes";
