import type { Core } from "../core";

export interface Search {}

export const createSearch = (_deps: Core) => ({}) as Search;
