import type { Files } from "../files/types";

/** A file that a picker or another app has handed over, and that is not in the diary's folder yet. */
export interface OfferedFile {
  name: string;
  copyTo(path: string, files: Pick<Files, "append" | "write">): Promise<void>;
}

export type Offer = OfferedFile | { text: string };

/** What other apps share with this one. */
export interface Inbox {
  /** Gives `take` what has been shared, then forgets it. A link is only ever text: nothing is fetched. */
  drain(take: (offers: Offer[]) => Promise<void>): Promise<void>;
  /** Removes the copies that pickers left in the system's caches when the app was killed. */
  tidy(): Promise<void>;
}

/** For a computer, which has no share sheet. */
export const EMPTY_INBOX: Inbox = {
  drain: async () => {},
  tidy: async () => {},
};
