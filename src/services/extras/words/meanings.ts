import { UNKNOWN_LANGUAGE } from "@/constants";
import type { Statement } from "@/native";
import { baseLanguage } from "@/utils";
import type { LocalAI } from "@/services/ai/local-ai";
import { wordsTable, type Word } from "@/services/database";
import type { Core } from "@/services/pipeline";
import { asEarlierLine } from "@/services/translation/earlier-line";

import { meaningInPhrasebook } from "./scenes/phrasebook";

export type WordsDeps = Core & { ai: LocalAI };

/** The `meaningLang` of a meaning that the user typed, which no model replaces. */
export const TYPED = UNKNOWN_LANGUAGE;

/** The next word of a record, or of none, whose meaning has not been asked for in the native language. */
export async function nextWithoutMeaning(
  { database, settings }: Core,
  recordId: string | null,
) {
  const { nativeLang } = settings.get();
  const words = await wordsTable.select(
    database,
    "WHERE recordId IS ? AND ifnull(meaningLang, '') NOT IN (?, ?) AND lang != ? AND NOT dismissed LIMIT 1",
    [recordId, nativeLang, TYPED, baseLanguage(nativeLang)],
  );
  return words.at(0);
}

/** Looks for a word's meaning, in the sense that its line gives it. The write leaves it empty if none was found. */
export async function findMeaning(
  { ai, segments, settings }: WordsDeps,
  { id, term, lang, sourceSegmentId }: Word,
): Promise<Statement> {
  const to = settings.get().nativeLang;
  const line = sourceSegmentId ? await segments.get(sourceSegmentId) : null;
  const meaning = await ai.translate(
    term,
    lang,
    to,
    line ? [asEarlierLine(line)] : [],
  );
  return wordsTable.update(
    id,
    {
      meaning:
        meaning?.replace(/[.。]$/, "") ??
        meaningInPhrasebook(term, lang, to) ??
        "",
      meaningLang: to,
    },
    `meaningLang IS NOT '${TYPED}'`,
  );
}

/** Meanings in another language give way to the phrasebook's, or wait for a model. */
export async function meaningsFollowing(
  { database }: Core,
  nativeLang: string,
) {
  const stale = await wordsTable.select(
    database,
    "WHERE meaningLang NOT IN (?, ?)",
    [nativeLang, TYPED],
  );
  return stale.map(({ id, term, lang }) => {
    const meaning = meaningInPhrasebook(term, lang, nativeLang);
    return wordsTable.update(id, {
      meaning: meaning ?? "",
      meaningLang: meaning ? nativeLang : null,
    });
  });
}
