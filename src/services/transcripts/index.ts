export { correctionsTable } from "./corrections/corrections";
export * from "./transcripts";
