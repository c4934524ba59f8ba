export { chunkFile, compressedFile, joinedFile } from "./audio-files";
export * from "./record-audio";
export * from "./storage-limits";
