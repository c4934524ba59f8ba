import { Mutex } from "async-mutex";
import { addDays, addMinutes } from "date-fns";
import { supermemo, type SuperMemoGrade } from "supermemo";

import type { InterfaceLanguage } from "@/constants";
import { DiaryError } from "@/localization";
import type { ReviewGrade } from "@/models";
import { baseLanguage, isForeign, logged } from "@/utils";
import { quotesOf } from "@/services/recall/assistant";
import { wordsTable, type Word } from "@/services/database";

import { wordsForScene } from "./scenes/scenes";
import { draftWord } from "./draft-word";
import { saysTerm } from "./drill";
import {
  findMeaning,
  meaningsFollowing,
  nextWithoutMeaning,
  TYPED,
  type WordsDeps,
} from "./meanings";
import { wordsStep } from "./words-job";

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

export function createWordBook(deps: WordsDeps) {
  const { ai, commit, database, erase, queue, settings, system } = deps;
  const filling = new Mutex();
  const ownLanguage = () => baseLanguage(settings.get().nativeLang);

  queue.handle("words", wordsStep(deps), async () =>
    (await ai.can("translate"))
      ? database.query(
          "SELECT DISTINCT recordId FROM words WHERE meaningLang IS NULL AND recordId IS NOT NULL AND lang != ? AND NOT dismissed",
          [ownLanguage()],
        )
      : [],
  );

  /** Finds the meanings that no record's job will. */
  const fillMeanings = () =>
    filling.runExclusive(async () => {
      for (
        let word;
        (await ai.can("translate")) &&
        (word = await nextWithoutMeaning(deps, null));
      )
        await commit([await findMeaning(deps, word)]);
    });

  settings.follow("nativeLang", async () => {
    await commit(await meaningsFollowing(deps, settings.get().nativeLang));
    fillMeanings().catch(logged("word meanings"));
  });

  async function requireWord(id: string) {
    const word = await wordsTable.get(database, id);
    if (!word) throw new DiaryError("words.noSuchWord");
    return word;
  }

  const update = (id: string, patch: Partial<Word>) =>
    commit([wordsTable.update(id, patch)]);

  return {
    fillMeanings,
    /** Newest first. Words of the native language are left out, and keep their progress for when it changes again. */
    list: () =>
      wordsTable.select(
        database,
        "WHERE NOT dismissed AND lang != ? ORDER BY rowid DESC",
        [ownLanguage()],
      ),
    /** The words that came from that day's records. */
    ofDay: (dayKey: string) =>
      wordsTable.select(
        database,
        "JOIN live_records records ON records.id = words.recordId WHERE dayKey = ? AND lang != ? AND NOT dismissed ORDER BY words.rowid",
        [dayKey, ownLanguage()],
      ),
    /** The next words to review, the longest due first. */
    due: () =>
      wordsTable.select(
        database,
        `WHERE NOT dismissed AND dueAt <= ? AND lang != ? ORDER BY dueAt LIMIT ${WORDS_A_REVIEW}`,
        [system.now().toISOString(), ownLanguage()],
      ),
    /** The line in which the word was heard. */
    sourceOf: async ({ sourceSegmentId }: Word) =>
      (await quotesOf(database, sourceSegmentId ? [sourceSegmentId] : [])).at(
        0,
      ) ?? null,
    dismiss: (id: string) => update(id, { dismissed: true }),
    /** Asks the model again. Rejects if it still finds none. */
    async retryMeaning(id: string) {
      await commit([await findMeaning(deps, await requireWord(id))]);
      if (!(await requireWord(id)).meaning)
        throw new DiaryError("words.meaning.notFound");
    },
    /** The user's own meaning. An empty one leaves it to the model again. */
    async typeMeaning(id: string, typed: string) {
      const meaning = typed.trim();
      if (meaning === (await requireWord(id)).meaning) return;
      await erase([
        wordsTable.update(id, { meaning, meaningLang: meaning ? TYPED : null }),
      ]);
    },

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
      return { heard, isRight: saysTerm(heard, term, lang) };
    },

    /** Adds five words for a scene, and gives them. Those already in the book keep their progress. */
    async learnScene(typed: string, lang: InterfaceLanguage): Promise<Word[]> {
      const scene = typed.trim();
      const { nativeLang } = settings.get();
      if (!scene || scene.length > LONGEST_SCENE)
        throw new DiaryError("words.scene.invalid", { most: LONGEST_SCENE });
      if (!isForeign(lang, nativeLang))
        throw new DiaryError("interpreter.sameLanguage");
      const entries = await wordsForScene(ai, { scene, lang, nativeLang });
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
            `ON CONFLICT (lang, sameness) DO UPDATE SET dismissed = 0, scene = excluded.scene,
             meaning = iif(meaningLang = '${TYPED}', meaning, excluded.meaning),
             meaningLang = iif(meaningLang = '${TYPED}', meaningLang, excluded.meaningLang)`,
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
