import type { HealthFigures } from "./health-figures";
import type { NoteKind, SummaryState } from "./note";
import type { DayWeather } from "./weather";

/** In the order in which they are shown. */
export const RECAP_SECTIONS = [
  "people",
  "mentioned",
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
  /** These three are a to-do's. */
  done?: boolean;
  owner?: string | null;
  dueDay?: string | null;
  /** It rests on a rough translation. */
  isRough?: boolean;
  /** What a new word means. */
  meaning?: string;
}

/** A written sentence about the day or, without a writer, the block of one record. */
export interface RecapOpening {
  text: string;
  /** The lines that it rests on, the one to play first. */
  segmentIds: string[];
  recordId: string;
  isWritten: boolean;
  isRough: boolean;
}

export interface DayRecap {
  dayKey: string;
  generatedAt: string;
  /** In time order. */
  overview: RecapOpening[];
  /** Whether the writer made the overview, was not there, or failed. */
  overviewState: SummaryState;
  /** Empty sections are left out. */
  sectionsJson: Partial<Record<RecapSection, RecapLine[]>>;
  weatherJson: DayWeather | null;
  healthJson: HealthFigures | null;
  /** How many of the day's `totalRecords` it covers. The rest were not finished, or came later. */
  coveredRecords: number;
  totalRecords: number;
  outOfDate: boolean;
}
