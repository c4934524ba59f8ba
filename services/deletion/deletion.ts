import type { Core } from "../core";

export interface Deletion {
  deleteRecord(recordId: string): Promise<void>;
}

export const createDeletion = (_deps: Core) => ({}) as Deletion;
