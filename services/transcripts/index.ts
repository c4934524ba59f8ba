export * from "./transcripts";
