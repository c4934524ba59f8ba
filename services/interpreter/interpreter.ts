import type { Core } from "../core";

export interface Interpreter {}

export const createInterpreter = (_deps: Core) => ({}) as Interpreter;
