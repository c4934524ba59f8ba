import type { Segment } from "@/models";
import type { Statement } from "@/native";
import type { Core } from "@/services/pipeline";
import { segmentsTable, speakersTable } from "@/services/database";

import { writeDefaultLabels } from "../speakers/labels";
import { openCast } from "../diarization/diarization";
import { linkLine } from "../diarization/heard-voices";

import type { Line, SpokenTurn } from "./spoken-turns";

type Times = Pick<Line, "startMs" | "endMs">;

const LONGEST_LINE_MS = 60_000;

const UNTRANSLATED = {
  translatedText: null,
  translatedLang: null,
  translationState: null,
};

const overlap = (a: Times, b: Times) =>
  Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);

const mostOverlapping = (lines: Segment[], times: Times) =>
  lines
    .filter((line) => overlap(line, times) > 0)
    .sort((a, b) => overlap(b, times) - overlap(a, times))[0] as
    Segment | undefined;

const removeSilentSpeakers = (recordId: string): Statement => ({
  sql: "DELETE FROM speakers WHERE recordId = ? AND NOT confirmed AND NOT EXISTS (SELECT 1 FROM segments WHERE speakerId = speakers.id)",
  params: [recordId],
});

/**
 * The writes that store a block's lines with their speakers. Lines that the block had before are replaced in
 * place where they can be, so that notes and quotes keep pointing at them. Those that the user edited stay.
 */
export async function lineWrites(
  core: Core,
  recordId: string,
  block: Times & { turns: SpokenTurn[]; voiceModel: string | null },
): Promise<Statement[]> {
  const { database, records } = core;
  const nearby = await segmentsTable.select(
    database,
    "WHERE recordId = ? AND startMs >= ? AND startMs < ?",
    [recordId, block.startMs - LONGEST_LINE_MS, block.endMs],
  );
  const edited = nearby.filter((line) => line.edited);
  const unclaimed = new Set(
    nearby.filter((line) => !line.edited && line.startMs >= block.startMs),
  );
  if (!block.turns.length && !unclaimed.size) return [];

  const cast = await openCast(core, recordId);
  const voices = block.turns.map(({ voice, lang, lines }) => {
    const former = mostOverlapping(nearby, {
      startMs: lines[0].startMs,
      endMs: lines.at(-1)!.endMs,
    });
    return voice && cast.add(voice, lang, former?.speakerId ?? null);
  });
  // Without a voices model, everything is one speaker's.
  const only = cast.speakers[0] ?? records.draftSpeaker({ recordId });
  const writes = block.voiceModel
    ? cast.assign(block.voiceModel)
    : [speakersTable.insert(only, "ON CONFLICT DO NOTHING")];

  block.turns.forEach(({ lines }, index) => {
    const voice = voices[index];
    for (const line of lines) {
      const kept = edited.reduce(
        (sum, other) => sum + Math.max(0, overlap(other, line)),
        0,
      );
      if (kept > (line.endMs - line.startMs) / 2) continue;
      const former = mostOverlapping(nearby, line)?.speakerId;
      const keepsSpeaker = former && (!voice || cast.confirmed.has(former));
      const speakerId = keepsSpeaker ? former : (voice?.speakerId ?? only.id);
      const old = mostOverlapping([...unclaimed], line);
      const segment =
        old ?? records.draftSegment({ recordId, ...line, speakerId });
      if (old) {
        unclaimed.delete(old);
        const isSame = old.text === line.text && old.lang === line.lang;
        const { sql, params } = segmentsTable.update(old.id, {
          ...line,
          speakerId,
          ...(isSame ? {} : UNTRANSLATED),
        });
        writes.push({ sql: `${sql} AND NOT edited`, params });
      } else writes.push(segmentsTable.insert(segment));
      if (voice) writes.push(linkLine(segment.id, voice));
    }
  });

  return [
    ...writes,
    ...[...unclaimed].map(({ id }) => segmentsTable.remove(id)),
    removeSilentSpeakers(recordId),
    writeDefaultLabels(recordId),
  ];
}
