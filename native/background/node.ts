import type { Background } from "./types";

export const createNodeBackground = (): Background => ({});
