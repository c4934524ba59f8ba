export * from "./transcripts";
export { transcribeFrom } from "./transcription/transcription";
