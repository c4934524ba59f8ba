import type { Core } from "../core";

export interface Archive {}

export const createArchive = (_deps: Core) => ({}) as Archive;
