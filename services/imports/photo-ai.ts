import type { Core } from "../core";

export interface PhotoAI {
  ocr(imagePath: string): Promise<unknown>;
}

export const createPhotoAI = (_deps: Core) => ({}) as PhotoAI;
