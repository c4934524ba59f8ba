import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { DiaryError } from "@/localization";
import { baseLanguage } from "@/utils";
import { queueAfterText } from "@/services/pipeline";
import { spokenLanguage } from "@/services/ai/speech";
import {
  recordWrites,
  segmentWrites,
  type Correction,
} from "@/services/database";

import { createCorrections } from "./corrections/corrections";
import { correctedName } from "./corrections/names";
import {
  transcriptionStep,
  type TranscriptionDeps,
} from "./transcription/transcription";

/** Turns a record's audio into lines, and keeps the user's corrections to them. */
export function createTranscripts(deps: TranscriptionDeps) {
  const { ai, erase, records, segments, queue } = deps;
  queue.handle("transcribe", transcriptionStep(deps));

  return {
    /** "Transcribe again as…". Null detects the language again. Edited lines and named speakers stay. */
    async again(recordId: string, lang: string | null): Promise<void> {
      const record = await records.require(recordId);
      const forcedLang = lang && baseLanguage(lang);
      if (record.status === "recording")
        throw new DiaryError("speech.stillRecording");
      if (!(await deps.audio.length(recordId)))
        throw new DiaryError("speech.noAudio");
      if (forcedLang && !SPEECH_LANGUAGES.includes(forcedLang))
        throw new DiaryError("speech.unknownLanguage");
      if (forcedLang && !(await ai.can("chooseLanguage")))
        throw new DiaryError("speech.needsWhisper");
      if (!(await ai.can("transcribe")))
        throw new DiaryError("speech.needsModel");
      await queue.add(
        recordId,
        ["transcribe"],
        [
          recordWrites.setLanguage(recordId, { forcedLang }),
          recordWrites.setStatus(recordId, "queued"),
          ...(record.status === "failed"
            ? [recordWrites.clearFailure(recordId)]
            : []),
        ],
      );
    },

    /** Saves the user's text. Returns a name that it seems to correct, to offer for other records. */
    async editLine(
      segmentId: string,
      typed: string,
    ): Promise<Correction | null> {
      const text = typed.trim();
      if (!text) throw new DiaryError("speech.emptyLine");
      const line = await segments.get(segmentId);
      if (!line) throw new DiaryError("diary.noSuchRecord");
      if (text === line.text) return null;
      // The replaced words may be what the user wanted gone.
      await erase(
        [
          segmentWrites.edit(line.id, text, spokenLanguage(text, line.lang)),
          recordWrites.takeLanguageOfLines(line.recordId),
          ...queueAfterText(line.recordId),
        ],
        line.recordId,
      );
      const wasSpoken = line.endMs > line.startMs;
      return wasSpoken ? correctedName(line.text, text, line.lang) : null;
    },

    ...createCorrections(deps),
  };
}
