import type { Word } from "@/models";

import type { Core } from "../core";

export interface WordBook {
  /** The words that came from that day's records. */
  ofDay(dayKey: string): Promise<Word[]>;
}

export const createWordBook = (_deps: Core) => ({}) as WordBook;
