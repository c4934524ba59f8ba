import { addDays, addMinutes } from "date-fns";
import { supermemo, type SuperMemoGrade } from "supermemo";

import type { InterfaceLanguage } from "@/constants";
import { DiaryError } from "@/localization";
import type { ReviewGrade } from "@/models";
import { baseLanguage, isForeign } from "@/utils";
import { quotesOf } from "@/services/recall/assistant";
import type { LocalAI } from "@/services/ai/local-ai";
import { BREAK, searchKey } from "@/services/recall/search";
import { wordsTable, type Word } from "@/services/database";

import { wordsForScene, type SceneDeps } from "./scenes/scenes";
import { draftWord } from "./draft-word";
import { wordsStep, type WordsDeps } from "./words-job";

export const LONGEST_SCENE = 100;
const WORDS_A_REVIEW = 20;
const RETRY_MINUTES = 10;
const GRADES: Record<ReviewGrade, SuperMemoGrade> = {
  again: 1,
  hard: 3,
  good: 4,
  easy: 5,
};

export type WordBook = ReturnType<typeof createWordBook>;

export function createWordBook(deps: WordsDeps & SceneDeps & { ai: LocalAI }) {
  const { ai, commit, database, queue, settings, system } = deps;
  queue.handle("words", wordsStep(deps), async () =>
    (await ai.can("translate"))
      ? database.query(
          "SELECT DISTINCT recordId FROM words WHERE meaningLang IS NULL AND recordId IS NOT NULL AND NOT dismissed",
        )
      : [],
  );

  async function requireWord(id: string) {
    const word = await wordsTable.get(database, id);
    if (!word) throw new DiaryError("words.noSuchWord");
    return word;
  }

  const update = (id: string, patch: Partial<Word>) =>
    commit([wordsTable.update(id, patch)]);

  return {
    /** Newest first. */
    list: () =>
      wordsTable.select(database, "WHERE NOT dismissed ORDER BY rowid DESC"),
    /** The words that came from that day's records. */
    ofDay: (dayKey: string) =>
      wordsTable.select(
        database,
        "JOIN live_records records ON records.id = words.recordId WHERE dayKey = ? AND NOT dismissed ORDER BY words.rowid",
        [dayKey],
      ),
    /** The next words to review, the longest due first. */
    due: () =>
      wordsTable.select(
        database,
        `WHERE NOT dismissed AND dueAt <= ? ORDER BY dueAt LIMIT ${WORDS_A_REVIEW}`,
        [system.now().toISOString()],
      ),
    /** The line in which the word was heard. */
    sourceOf: async ({ sourceSegmentId }: Word) =>
      (await quotesOf(database, sourceSegmentId ? [sourceSegmentId] : [])).at(
        0,
      ) ?? null,
    dismiss: (id: string) => update(id, { dismissed: true }),

    /** Schedules the next review by SM-2. A forgotten word comes back in a few minutes. */
    async review(id: string, grade: ReviewGrade) {
      const { intervalDays, reps, ease } = await requireWord(id);
      const next = supermemo(
        { interval: intervalDays, repetition: reps, efactor: ease },
        GRADES[grade],
      );
      const due =
        grade === "again"
          ? addMinutes(system.now(), RETRY_MINUTES)
          : addDays(system.now(), next.interval);
      await update(id, {
        dueAt: due.toISOString(),
        ease: next.efactor,
        reps: next.repetition,
        intervalDays: next.interval,
      });
    },

    /** Repeat after me: what was heard, and whether the word is in it. */
    async checkRepeat(id: string, samples: Int16Array) {
      const { term, lang } = await requireWord(id);
      const { text: heard } = await ai.transcribe(samples, { langs: [lang] });
      const [said, wanted] = [heard, term].map(
        (text) => ` ${searchKey(text).replaceAll(` ${BREAK}`, "")} `,
      );
      return { heard, isRight: said.includes(wanted) };
    },

    /** Adds five words for a scene, and gives them. Those already in the book keep their progress. */
    async learnScene(typed: string, lang: InterfaceLanguage): Promise<Word[]> {
      const scene = typed.trim();
      const { nativeLang } = settings.get();
      if (!scene || scene.length > LONGEST_SCENE)
        throw new DiaryError("words.scene.invalid", { most: LONGEST_SCENE });
      if (!isForeign(lang, nativeLang))
        throw new DiaryError("interpreter.sameLanguage");
      const entries = await wordsForScene(deps, { scene, lang, nativeLang });
      if (!entries.length)
        throw new DiaryError(
          (await ai.writer.available())
            ? "words.scene.failed"
            : "words.scene.unknown",
        );
      const words = entries.map((entry) =>
        draftWord(system, {
          ...entry,
          lang: baseLanguage(lang),
          meaningLang: nativeLang,
          scene,
        }),
      );
      await commit(
        words.map((word) =>
          wordsTable.insert(
            word,
            "ON CONFLICT (lang, sameness) DO UPDATE SET dismissed = 0, scene = excluded.scene, meaning = excluded.meaning, meaningLang = excluded.meaningLang",
          ),
        ),
      );

      return wordsTable.select(
        database,
        "WHERE lang = ? AND sameness IN (SELECT value FROM json_each(?)) ORDER BY rowid",
        [
          baseLanguage(lang),
          JSON.stringify(words.map(({ sameness }) => sameness)),
        ],
      );
    },
  };
}
