import { DiaryError } from "@/localization";
import { typesWith } from "@/models";
import {
  COULD_BE_ENGLISH,
  segmentsTable,
  segmentWrites,
} from "@/services/database";
import { queueAfterText, queueJobs } from "@/services/pipeline";

import { translateWhileRecording } from "./live-translation";
import { meansOf, translateStep, type TranslateDeps } from "./translate-job";

/** The lines that the job would do better with each kind of model. The parameter is the native language. */
const IMPROVABLE = {
  byText: `translationState = 'needs_model' OR ((translationState = 'rough' OR translatedLang != ?)
    AND recordId NOT IN (SELECT id FROM records WHERE type IN ${typesWith("isInterpreted", true)}))`,
  byAudio: `translationState = 'needs_model' AND translatedLang = 'en' AND endMs > startMs AND NOT edited
    AND recordId IN (SELECT id FROM records WHERE audioPath IS NOT NULL)`,
};

export function createTranslation(deps: TranslateDeps) {
  const { commit, database, erase, queue, segments, settings } = deps;
  let inView = { recordId: "", lineIds: [] as string[] };

  async function findMissing() {
    const { hasTextModel, hasWhisper, nativeLang } = await meansOf(deps);
    if (!hasTextModel && !hasWhisper) return [];
    // The first term lets SQLite use the index of unfinished lines.
    return database.query<{ recordId: string }>(
      `SELECT DISTINCT recordId FROM segments
       WHERE translationState IN ('needs_model', 'rough', 'failed') AND (${hasTextModel ? IMPROVABLE.byText : IMPROVABLE.byAudio})`,
      hasTextModel ? [nativeLang] : [],
    );
  }

  const linesInView = async (recordId: string) =>
    recordId === inView.recordId
      ? segmentsTable.select(
          database,
          "WHERE id IN (SELECT value FROM json_each(?)) ORDER BY startMs, seq",
          [JSON.stringify(inView.lineIds)],
        )
      : [];

  queue.handle("translate", translateStep(deps, linesInView), findMissing);
  translateWhileRecording(deps);

  // The notes follow, so records that hold nothing foreign are queued too.
  settings.follow("nativeLang", async () => {
    const ready = await database.query<{ id: string }>(
      "SELECT id FROM live_records WHERE status = 'ready'",
    );
    await commit([
      segmentWrites.keepTranslationsInto(settings.get().nativeLang),
      ...ready.flatMap(({ id }) => queueJobs(id, ["translate"])),
    ]);
  });

  return {
    /** Tries again the lines of a record that could not be translated. */
    retry: (recordId: string) =>
      queue.add(
        recordId,
        ["translate"],
        [segmentWrites.forgetFailedTranslations(recordId)],
      ),

    /** Has these lines translated before the rest of their record, and before other records' work. */
    putFirst(recordId: string, lineIds: string[]) {
      inView = { recordId, lineIds };
      queue.hurry(recordId, "translate");
    },

    canGiveEnglish: async (recordId: string) =>
      (await deps.ai.can("chooseLanguage")) &&
      (
        await segmentsTable.select(
          database,
          `WHERE recordId = ? AND ${COULD_BE_ENGLISH} LIMIT 1`,
          [recordId],
        )
      ).length > 0,
    /** Has Whisper put the waiting lines into English, until there is a model for the native language. */
    intoEnglishForNow: (recordId: string) =>
      queue.add(
        recordId,
        ["translate"],
        [segmentWrites.askForEnglish(recordId)],
      ),

    /** Keeps the user's own translation of a line. With an empty one, the model translates it again. */
    async correct(lineId: string, typed: string) {
      const line = await segments.get(lineId);
      if (!line) throw new DiaryError("diary.noSuchRecord");
      const text = typed.trim();
      if (text === line.translatedText) return;
      const lang = line.translatedLang ?? settings.get().nativeLang;
      await erase(
        [
          segmentWrites.correctTranslation(lineId, text, lang),
          ...queueAfterText(line.recordId),
        ],
        line.recordId,
      );
    },
  };
}
