import { DiaryError } from "@/localization";
import { queueAfterText, type Core } from "@/services/pipeline";
import {
  correctionsTable,
  segmentsTable,
  segmentWrites,
  type Correction,
} from "@/services/database";

import { applyCorrections } from "./names";

/** The names that the recognizer gets wrong, and what the user writes in their place. */
export function createCorrections({ commit, database, erase }: Core) {
  /** The spoken lines that a correction would change, newest first, each with the text that it would get. */
  async function previewCorrection(correction: Correction) {
    const lines = await segmentsTable.select(
      database,
      `JOIN live_records ON live_records.id = recordId WHERE endMs > startMs AND instr(text, ?)
       ORDER BY createdAt DESC, recordId, startMs`,
      [correction.heard],
    );
    return lines
      .map((line) => ({
        line,
        corrected: applyCorrections(line.text, [correction]),
      }))
      .filter(({ line, corrected }) => corrected !== line.text);
  }

  return {
    previewCorrection,

    /** From now on, new transcripts say `meant` wherever the recognizer writes `heard`. So do the earlier lines given. */
    async rememberCorrection(
      { heard, meant }: Correction,
      segmentIds: string[] = [],
    ): Promise<void> {
      if (!heard.trim() || !meant.trim())
        throw new DiaryError("speech.emptyLine");
      await commit([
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
      if (!segmentIds.length) return;

      const wanted = new Set(segmentIds);
      const changes = (await previewCorrection({ heard, meant })).filter(
        ({ line }) => wanted.has(line.id),
      );
      const recordIds = new Set(changes.map(({ line }) => line.recordId));
      await erase([
        ...changes.map(({ line, corrected }) =>
          segmentWrites.correctName(line, corrected),
        ),
        ...[...recordIds].flatMap((id) => queueAfterText(id)),
      ]);
    },

    corrections: () =>
      correctionsTable.select(database, "ORDER BY meant, heard"),

    forgetCorrection: (heard: string) =>
      erase([
        { sql: "DELETE FROM corrections WHERE heard = ?", params: [heard] },
      ]),
  };
}
