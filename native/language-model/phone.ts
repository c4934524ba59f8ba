import type { LanguageModel } from "./types";

export const createPhoneLanguageModel = (): LanguageModel => ({});
