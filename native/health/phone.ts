import type { Health } from "./types";

export const createPhoneHealth = (): Health => ({});
