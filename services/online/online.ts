import type { DiaryRecord } from "@/models";

import type { Core } from "../core";

export interface Online {
  /** Null when the toggle is off. Never rejects. */
  weatherFor(dayKey: string, records: DiaryRecord[]): Promise<unknown>;
  /** Asks to remove a record's remote copy, if it has one. Never rejects. */
  removeRemoteCopy(recordId: string): Promise<void>;
}

export const createOnline = (_deps: Core) => ({}) as Online;
