export * from "./note-kinds";
export * from "./notes";
export { createSummarizer } from "./summarizer";
export type { TodoUpdate } from "./todos/updates";
export * from "./read-notes";
export { cuesIn } from "./cues/cues";
