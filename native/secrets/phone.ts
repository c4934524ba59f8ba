import type { Secrets } from "./types";

export const createPhoneSecrets = (): Secrets => ({});
