import type { Health } from "./types";

export const createBrowserHealth = (): Health => ({});
