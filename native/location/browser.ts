import type { Location } from "./types";

export const createBrowserLocation = (): Location => ({});
