import type { Core } from "../core";

export interface Translation {}

export const createTranslation = (_deps: Core) => ({}) as Translation;
