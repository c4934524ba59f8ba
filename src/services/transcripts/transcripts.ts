import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { i18n } from "@/localization";
import { baseLanguage } from "@/utils";
import { DERIVED_JOBS } from "@/services/pipeline";
import { spokenLanguage } from "@/services/ai/speech";
import { recordsTable, segmentsTable } from "@/services/database";

import {
  correctedName,
  correctionsTable,
  type Correction,
} from "./corrections/corrections";
import {
  canTranscribe,
  setSourceLang,
  transcriptionStep,
  type TranscriptionDeps,
} from "./transcription/transcription";

/** Turns a record's audio into lines, and keeps the user's corrections to them. */
export function createTranscripts(deps: TranscriptionDeps) {
  const { database, records, queue, models, options, changes } = deps;
  queue.handle("transcribe", transcriptionStep(deps));

  /** Whether the recognizer can be told a language. Only Whisper can. */
  const canChooseLanguage = async () =>
    Boolean(
      options.ai?.transcribe ?? (await models.installed("speech", "whisper")),
    );

  return {
    canChooseLanguage,

    /** "Transcribe again as…". Null detects the language again. Edited lines and named speakers stay. */
    async again(recordId: string, lang: string | null): Promise<void> {
      const record = await records.require(recordId);
      const forcedLang = lang && baseLanguage(lang);
      if (record.status === "recording")
        throw new Error(i18n.t("speech.stillRecording"));
      if (!(await deps.audio.length(recordId)))
        throw new Error(i18n.t("speech.noAudio"));
      if (forcedLang && !SPEECH_LANGUAGES.includes(forcedLang))
        throw new Error(i18n.t("speech.unknownLanguage"));
      if (forcedLang && !(await canChooseLanguage()))
        throw new Error(i18n.t("speech.needsWhisper"));
      if (!(await canTranscribe(deps)))
        throw new Error(i18n.t("speech.needsModel"));
      await queue.add(
        recordId,
        ["transcribe"],
        [
          recordsTable.update(recordId, {
            forcedLang,
            status: "queued",
            errorText: null,
          }),
        ],
      );
    },

    /** Saves the user's text. Returns a name that it seems to correct, to offer for later records. */
    async editLine(
      segmentId: string,
      typed: string,
    ): Promise<Correction | null> {
      const text = typed.trim();
      if (!text) throw new Error(i18n.t("speech.emptyLine"));
      const line = await segmentsTable.get(database, segmentId);
      if (!line) throw new Error(i18n.t("diary.noSuchRecord"));
      if (text === line.text) return null;
      await queue.add(line.recordId, DERIVED_JOBS, [
        segmentsTable.update(line.id, {
          text,
          lang: spokenLanguage(text, line.lang),
          edited: true,
        }),
        setSourceLang(line.recordId),
      ]);
      // The replaced words may be what the user wanted gone.
      await deps.scrubber.erase([]);
      const wasSpoken = line.endMs > line.startMs;
      return wasSpoken ? correctedName(line.text, text) : null;
    },

    /** From now on, new transcripts say `meant` wherever the recognizer writes `heard`. */
    async rememberCorrection({ heard, meant }: Correction): Promise<void> {
      if (!heard.trim() || !meant.trim())
        throw new Error(i18n.t("speech.emptyLine"));
      await database.write([
        // Changing a name back undoes the earlier correction.
        {
          sql: "DELETE FROM corrections WHERE heard IN (?, ?)",
          params: [heard, meant],
        },
        {
          sql: "UPDATE corrections SET meant = ? WHERE meant = ?",
          params: [meant, heard],
        },
        correctionsTable.insert({ heard, meant }),
      ]);
      changes.emit("settings");
    },
    corrections: () =>
      correctionsTable.select(database, "ORDER BY meant, heard"),
    async forgetCorrection(heard: string): Promise<void> {
      await deps.scrubber.erase([
        { sql: "DELETE FROM corrections WHERE heard = ?", params: [heard] },
      ]);
      changes.emit("settings");
    },
  };
}
