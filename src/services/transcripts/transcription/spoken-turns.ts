import { UNKNOWN_LANGUAGE } from "@/constants";
import { samplesToMs } from "@/utils";
import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import {
  isStockPhrase,
  joinTexts,
  likeness,
  spokenLanguage,
  timedLines,
  type Heard,
  type Voice,
} from "@/services/ai/speech";
import {
  correctionsTable,
  type DiaryRecord,
  type Segment,
} from "@/services/database";

import { nearestVoice, voicesOf } from "../diarization/heard-voices";
import { applyCorrections } from "../corrections/corrections";

export type Line = Pick<Segment, "startMs" | "endMs" | "text" | "lang">;

export interface SpokenTurn {
  lines: Line[];
  voice: Voice | null;
  /** The language of its last line that was long enough to be sure of. */
  lang: string | null;
}

const SURE_LANGUAGE_MS = 2500;
const SOMEWHAT_ALIKE = 0.3;
const LONGEST_JOINED_MS = 15_000;
const LONGEST_HESITATION_MS = 1200;
const ENDS_MID_SENTENCE = /[,，、]$/;
const ENDS_SENTENCE = /[.!?…。！？]["”»」]?$/;
const BEGINS_MID_SENTENCE = /^[a-zß-öø-ÿа-я]/;

/** Whether a pause, not the end of a sentence, lies between two lines. */
const runsOn = (before: Line, line: Line) =>
  before.lang === line.lang &&
  line.startMs - before.endMs <= LONGEST_HESITATION_MS &&
  line.endMs - before.startMs <= LONGEST_JOINED_MS &&
  (ENDS_MID_SENTENCE.test(before.text) ||
    (!ENDS_SENTENCE.test(before.text) && BEGINS_MID_SENTENCE.test(line.text)));

/** Recognizes a block's windows. `samples` begins at sample `offset` of the record. Turns with no words are left out. */
export async function recognizeTurns(
  deps: Core & { ai: LocalAI },
  record: DiaryRecord,
  { turns }: Heard,
  {
    samples,
    offset,
    lastLang,
  }: { samples: Int16Array; offset: number; lastLang: string | null },
): Promise<SpokenTurn[]> {
  if (!turns.some(({ windows }) => windows.length)) return [];
  const langs = record.forcedLang
    ? [record.forcedLang]
    : deps.settings.get().spokenLangs;
  const corrections = await correctionsTable.select(deps.database);
  const voices = await voicesOf(deps, record.id);
  const spoken: SpokenTurn[] = [];

  for (const { voice, windows } of turns) {
    const turn: SpokenTurn = { lines: [], voice, lang: null };
    const before = spoken.findLast(
      (earlier) =>
        earlier.lang &&
        (!voice || likeness(earlier.voice!, voice) >= SOMEWHAT_ALIKE),
    );
    const usual =
      before?.lang ??
      (voice ? nearestVoice(voices, voice, SOMEWHAT_ALIKE)?.lang : lastLang);
    for (const { runs, audio, isDoubtful } of windows) {
      const likelyLang = turn.lang ?? usual ?? undefined;
      const heard = await deps.ai.transcribe(
        samples.subarray(audio.start, audio.end),
        { langs, likelyLang },
      );
      if (isDoubtful && isStockPhrase(heard.text)) continue;
      for (const { start, end, text } of timedLines(
        applyCorrections(heard.text, corrections),
        runs,
      )) {
        const line: Line = {
          startMs: samplesToMs(offset + start),
          endMs: samplesToMs(offset + end),
          text,
          lang:
            text === heard.text
              ? heard.lang
              : spokenLanguage(text, heard.lang, langs),
        };
        const last = turn.lines.at(-1);
        if (last && runsOn(last, line))
          Object.assign(last, {
            endMs: line.endMs,
            text: joinTexts(last.text, text),
          });
        else turn.lines.push(line);
        if (
          line.endMs - line.startMs >= SURE_LANGUAGE_MS &&
          line.lang !== UNKNOWN_LANGUAGE
        )
          turn.lang = line.lang;
      }
    }
    if (turn.lines.length) spoken.push(turn);
  }
  return spoken;
}
