import type { BundledAssets } from "./types";

export const createPhoneBundledAssets = (): BundledAssets => ({});
