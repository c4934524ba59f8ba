import type { Embedder } from "./types";

export const createPhoneEmbedder = (): Embedder => ({});
