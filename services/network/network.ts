import type { Core } from "../core";

/** Addresses to use in place of the real hosts, for tests. */
export interface NetworkOptions {}

export interface Network {}

export const createNetwork = (_deps: Core) => ({}) as Network;
