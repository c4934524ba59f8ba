import type { Core } from "../core";

export interface Watch {}

export const createWatch = (_deps: Core) => ({}) as Watch;
