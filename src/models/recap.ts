import type { HealthFigures } from "./health-figures";
import type { NoteKind } from "./note";
import type { DayWeather } from "./weather";

/** In the order in which they are shown. */
export const RECAP_SECTIONS = [
  "people",
  "places",
  "said",
  "work",
  "life",
  "words",
] as const;
export type RecapSection = (typeof RECAP_SECTIONS)[number];

export interface RecapLine {
  /** A name, a place, a sentence or a word. Empty for a place that has no name yet. */
  text: string;
  recordId: string;
  /** Null only for a place whose record has no lines. */
  segmentId: string | null;
  /** Who said it. */
  speaker?: string | null;
  kind?: NoteKind | null;
  /** What a new word means. */
  meaning?: string;
}

export interface DayRecap {
  dayKey: string;
  generatedAt: string;
  /** Empty sections are left out. */
  sectionsJson: Partial<Record<RecapSection, RecapLine[]>>;
  weatherJson: DayWeather | null;
  healthJson: HealthFigures | null;
  /** How many of the day's `totalRecords` it covers. The rest were not finished, or came later. */
  coveredRecords: number;
  totalRecords: number;
  outOfDate: boolean;
}
