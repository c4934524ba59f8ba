import type { ShareSheet } from "./types";

export const createNodeShareSheet = (): ShareSheet => ({});
