export interface Word {
  id: string;
  term: string;
  lang: string;
  /** Empty until a model has given one. */
  meaning: string;
  /** The language in which the meaning was last asked for. */
  meaningLang: string | null;
  /** The record in which it was first heard. The word is deleted with it. */
  recordId: string | null;
  sourceSegmentId: string | null;
  scene: string | null;
  dueAt: string;
  ease: number;
  /** Right answers in a row. */
  reps: number;
  intervalDays: number;
  /** What it shares with its repeats. */
  sameness: string;
  /** The user took it out of the book. The row keeps it from coming back. */
  dismissed: boolean;
}

export const REVIEW_GRADES = ["again", "hard", "good", "easy"] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];
