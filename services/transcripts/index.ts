export { correctionsTable, type Correction } from "./corrections/corrections";
export * from "./transcripts";
