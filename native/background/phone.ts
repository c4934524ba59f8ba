import type { Background } from "./types";

export const createPhoneBackground = (): Background => ({});
