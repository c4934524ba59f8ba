import type { DiaryRecord } from "@/models";

import type { Core } from "../core";

export interface Imports {
  /** Moves a file that is at a `Files` path into a new `queued` record, or returns the record that already holds it. */
  addFile(file: {
    path: string;
    name: string;
    madeAt?: string;
  }): Promise<{ record: DiaryRecord; isRepeat: boolean }>;
}

export const createImports = (_deps: Core) => ({}) as Imports;
