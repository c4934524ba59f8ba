import { UNCLEAR_TEXT, UNKNOWN_LANGUAGE } from "@/constants";
import { msToSamples, samplesToMs } from "@/utils";
import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import type { Heard, Sentence } from "@/services/ai/speech";
import {
  correctionsTable,
  type DiaryRecord,
  type Segment,
} from "@/services/database";
import { inReadersScript } from "@/services/text";
import type { Voice } from "@/utils/voice";

import { applyCorrections } from "../corrections/names";
import { nearestVoice, voicesOf } from "../diarization/heard-voices";

export type HeardLine = Pick<Segment, "startMs" | "endMs" | "text" | "lang">;

/** What one person says before another speaks. */
export interface HeardTurn {
  lines: HeardLine[];
  voice: Voice | null;
  /** The language of its last line that was long enough to be sure of. */
  lang: string | null;
}

const SURE_LANGUAGE = msToSamples(2000);
const SOMEWHAT_ALIKE = 0.3;

const sureLanguages = (sentences: Sentence[]) =>
  sentences
    .filter(
      ({ start, end, lang }) =>
        end - start >= SURE_LANGUAGE && lang !== UNKNOWN_LANGUAGE,
    )
    .map(({ lang }) => lang)
    .reverse();

/**
 * Recognizes a block that begins at sample `offset` of the record. `usualLangs` are the languages spoken so far, the
 * latest first, and are returned with this block's added.
 */
export async function recognizeTurns(
  deps: Core & { ai: LocalAI },
  record: DiaryRecord,
  heard: Heard,
  { offset, usualLangs }: { offset: number; usualLangs: string[] },
): Promise<{ turns: HeardTurn[]; usualLangs: string[] }> {
  if (!heard.windows.length) return { turns: [], usualLangs };
  const { nativeLang, spokenLangs } = deps.settings.get();
  const langs = record.forcedLang ? [record.forcedLang] : spokenLangs;
  const corrections = await correctionsTable.select(deps.database);
  const known: (Voice & { lang: string | null })[] = await voicesOf(
    deps,
    record.id,
  );

  const sentences: Sentence[] = [];
  for (const window of heard.windows) {
    const voice = await window.voice();
    const likelyLang =
      (voice && nearestVoice(known, voice, SOMEWHAT_ALIKE)?.lang) ??
      usualLangs[0];
    const own = window.sentencesIn(
      await deps.ai.transcribe(window.samples, {
        langs,
        likelyLang,
        usualLangs,
        runs: window.runs,
      }),
    );
    sentences.push(...own);
    const sure = sureLanguages(own);
    usualLangs = [...new Set([...sure, ...usualLangs])];
    if (voice && sure.length) known.push({ ...voice, lang: sure[0] });
  }

  const lineOf = ({ start, end, text, lang }: Sentence): HeardLine => ({
    startMs: samplesToMs(offset + start),
    endMs: samplesToMs(offset + end),
    text: text
      ? applyCorrections(inReadersScript(text, lang, nativeLang), corrections)
      : UNCLEAR_TEXT,
    lang,
  });
  const turns = (await heard.turnsOf(sentences)).map((turn) => ({
    lines: turn.sentences.map(lineOf),
    voice: turn.voice,
    lang: sureLanguages(turn.sentences)[0] ?? null,
  }));
  return { turns, usualLangs };
}
