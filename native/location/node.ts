import type { Location } from "./types";

export const createNodeLocation = (): Location => ({});
