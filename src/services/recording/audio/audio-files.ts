import { recordFolder } from "@/services/database";

export const chunkFolder = (recordId: string) =>
  `${recordFolder(recordId)}/chunks`;
export const chunkFile = (recordId: string, index: number) =>
  `${chunkFolder(recordId)}/${String(index).padStart(6, "0")}.pcm`;
export const joinedFile = (recordId: string) =>
  `${recordFolder(recordId)}/audio.wav`;
export const compressedFile = (recordId: string) =>
  `${recordFolder(recordId)}/audio.m4a`;
export const peaksFile = (recordId: string) =>
  `${recordFolder(recordId)}/peaks`;
