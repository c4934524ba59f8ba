import type { Statement } from "@/native";
import { yieldThread, isForeign } from "@/utils";
import type { Core, JobStep } from "@/services/pipeline";
import {
  wordsTable,
  type DiaryRecord,
  type Segment,
} from "@/services/database";

import { samenessOf, WORD_LANGUAGES, wordsToLearn } from "./picking";
import { draftWord } from "./draft-word";
import { findMeaning, nextWithoutMeaning, type WordsDeps } from "./meanings";

/** More would bury the review queue after one long recording. */
const MOST_WORDS_A_RECORD = 10;
const LINES_A_YIELD = 20;

interface Heard {
  term: string;
  sameness: string;
  line: Segment;
  times: number;
}

async function foreignWordsOf({ segments, settings }: Core, recordId: string) {
  const heard = new Map<string, Heard>();
  const lines = (await segments.of(recordId)).filter(
    ({ lang }) =>
      isForeign(lang, settings.get().nativeLang) &&
      WORD_LANGUAGES.includes(lang),
  );
  for (const [at, line] of lines.entries()) {
    for (const term of wordsToLearn(line.text, line.lang)) {
      const sameness = samenessOf(term, line.lang);
      const key = `${line.lang} ${sameness}`;
      if (!heard.has(key)) heard.set(key, { term, sameness, line, times: 0 });
      heard.get(key)!.times++;
    }
    if (at % LINES_A_YIELD === LINES_A_YIELD - 1) await yieldThread();
  }
  return [...heard.values()].sort(
    (a, b) => b.times - a.times || b.term.length - a.term.length,
  );
}

/** Adds the record's most used new words, and links again those whose line was transcribed anew. */
async function collect(deps: Core, record: DiaryRecord): Promise<Statement[]> {
  const { database, system } = deps;
  const heard = await foreignWordsOf(deps, record.id);
  if (!heard.length) return [];
  const known = await wordsTable.select(
    database,
    "WHERE recordId = ? OR (lang, sameness) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))",
    [
      record.id,
      JSON.stringify(heard.map(({ line, sameness }) => [line.lang, sameness])),
    ],
  );
  const byKey = new Map(
    known.map((word) => [`${word.lang} ${word.sameness}`, word]),
  );
  let room =
    MOST_WORDS_A_RECORD -
    known.filter(({ recordId }) => recordId === record.id).length;
  return heard.flatMap(({ term, sameness, line }) => {
    const word = byKey.get(`${line.lang} ${sameness}`);
    const source = { recordId: record.id, sourceSegmentId: line.id };
    if (word)
      return word.recordId === record.id && !word.sourceSegmentId
        ? wordsTable.update(word.id, source)
        : [];
    return room-- > 0
      ? wordsTable.insert(
          draftWord(system, { term, lang: line.lang, ...source }),
          "ON CONFLICT DO NOTHING",
        )
      : [];
  });
}

/** The first step collects the words, and each later one finds a meaning. */
export const wordsStep =
  (deps: WordsDeps): JobStep<number> =>
  async ({ record, cursor }) => {
    if (cursor === null) {
      const writes = await collect(deps, record);
      return { state: "more", cursor: 0, progress: 0, writes };
    }
    const word = await nextWithoutMeaning(deps, record.id);
    if (!word || !(await deps.ai.can("translate"))) return { state: "done" };
    return {
      state: "more",
      cursor: cursor + 1,
      progress: Math.min(1, (cursor + 1) / MOST_WORDS_A_RECORD),
      writes: [await findMeaning(deps, word)],
    };
  };
