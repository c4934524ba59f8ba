import type { Health } from "./types";

export const createNodeHealth = (): Health => ({});
