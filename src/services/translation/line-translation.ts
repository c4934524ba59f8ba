import { RECORD_ABILITIES, type TranslationState } from "@/models";
import { isForeign } from "@/utils";
import {
  UNTRANSLATED,
  type DiaryRecord,
  type LineTranslation,
  type Segment,
} from "@/services/database";

import { translateAudio, type AudioTranslationDeps } from "./audio-translation";
import { asEarlierLine } from "./earlier-line";

/** What there is to translate with, and for whom. */
export interface Means {
  nativeLang: string;
  hasTextModel: boolean;
  /** Whisper translates speech, into English only. */
  hasWhisper: boolean;
}

/** A line keeps its translation until a better one can be made. */
const RANK: Record<TranslationState, number> = {
  needs_model: 0,
  rough: 1,
  checked: 2,
  failed: 2,
  corrected: 3,
};

/** A corrected line no longer says what its audio does. */
const hasAudio = (record: DiaryRecord, line: Segment) =>
  record.audioPath !== null && line.endMs > line.startMs && !line.edited;

/** An interpreter's lines go both ways, and a reader with no text model may have asked for English. */
function targetOf(
  record: DiaryRecord,
  { translatedLang }: Segment,
  means: Means,
) {
  const keepsTarget =
    RECORD_ABILITIES[record.type].isInterpreted ||
    (translatedLang === "en" && !means.hasTextModel);
  return (keepsTarget && translatedLang) || means.nativeLang;
}

/** The language and state that a line should get, or null if it is as good as it can be. */
export function goalOf(
  record: DiaryRecord,
  line: Segment,
  means: Means,
): Omit<LineTranslation, "translatedText"> | null {
  if (line.translationState === "corrected") return null;
  // An interpreter's record keeps what was shown and spoken.
  if (RECORD_ABILITIES[record.type].isInterpreted && line.translatedText)
    return null;
  const to = targetOf(record, line, means);
  if (!isForeign(line.lang, to)) return line.translationState && UNTRANSLATED;
  const byAudio = means.hasWhisper && to === "en" && hasAudio(record, line);
  const goal = means.hasTextModel
    ? "checked"
    : byAudio
      ? "rough"
      : "needs_model";
  const state = line.translatedLang === to && line.translationState;
  return state && RANK[state] >= RANK[goal]
    ? null
    : { translatedLang: to, translationState: goal };
}

/** Works toward a line's goal. `before` is the lines that precede it. */
export async function translateLine(
  deps: AudioTranslationDeps,
  line: Segment,
  goal: NonNullable<ReturnType<typeof goalOf>>,
  before: Segment[],
): Promise<LineTranslation> {
  const { translatedLang, translationState } = goal;
  if (!translatedLang || translationState === "needs_model")
    return { ...goal, translatedText: null };
  const translatedText = await (translationState === "rough"
    ? translateAudio(deps, line)
    : deps.ai.translate(
        line.text,
        line.lang,
        translatedLang,
        before.map(asEarlierLine),
      ));
  return {
    translatedText,
    translatedLang,
    translationState: translatedText === null ? "failed" : translationState,
  };
}
