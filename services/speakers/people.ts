import type { Core } from "../core";

export interface People {}

export const createPeople = (_deps: Core) => ({}) as People;
