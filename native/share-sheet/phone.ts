import type { ShareSheet } from "./types";

export const createPhoneShareSheet = (): ShareSheet => ({});
