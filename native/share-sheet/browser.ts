import type { Files } from "../files/types";

import type { ShareSheet } from "./types";

export const createBrowserShareSheet = (_files: Files): ShareSheet => ({});
