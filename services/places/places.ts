import type { Core } from "../core";

export interface Places {}

export const createPlaces = (_deps: Core) => ({}) as Places;
