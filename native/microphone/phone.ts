import type { Microphone } from "./types";

export const createPhoneMicrophone = (): Microphone => ({});
