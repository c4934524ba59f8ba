import type { PhotoEngine } from "./types";

export const createPhonePhotoEngine = (): PhotoEngine => ({});
