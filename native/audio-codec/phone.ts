import type { AudioCodec } from "./types";

export const createPhoneAudioCodec = (): AudioCodec => ({});
