import type { VoiceEngine } from "./types";

export const createPhoneVoiceEngine = (): VoiceEngine => ({});
