import type { Statement } from "@/native";
import type { Core } from "@/services/pipeline";
import {
  draftSpeaker,
  segmentsTable,
  segmentWrites,
  speakerWrites,
  type Segment,
} from "@/services/database";

import { openDiarization } from "../diarization/diarization";
import { linkLine } from "../diarization/heard-voices";

import type { HeardLine, HeardTurn } from "./heard-turns";

type Times = Pick<HeardLine, "startMs" | "endMs">;

const LONGEST_LINE_MS = 60_000;

const overlap = (a: Times, b: Times) =>
  Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs);

const shorterOf = (a: Times, b: Times) =>
  Math.min(a.endMs - a.startMs, b.endMs - b.startMs);

const mostOverlapping = (lines: Segment[], times: Times) =>
  lines
    .filter((line) => overlap(line, times) > 0)
    .sort((a, b) => overlap(b, times) - overlap(a, times))[0] as
    Segment | undefined;

/**
 * The writes that store a block's lines with their speakers. Lines that the block had before are replaced in
 * place where they can be, so that notes and quotes keep pointing at them. Those that the user edited stay,
 * and so do the speakers that the user chose.
 */
export async function lineWrites(
  core: Core,
  recordId: string,
  block: Times & { turns: HeardTurn[]; voiceModel: string | null },
): Promise<Statement[]> {
  const { database, segments, system } = core;
  const nearby = await segmentsTable.select(
    database,
    "WHERE recordId = ? AND startMs >= ? AND startMs < ?",
    [recordId, block.startMs - LONGEST_LINE_MS, block.endMs],
  );
  const edited = nearby.filter((line) => line.edited);
  const given = nearby.filter((line) => line.speakerIsChosen);
  const unclaimed = new Set(
    nearby.filter((line) => !line.edited && line.startMs >= block.startMs),
  );
  if (!block.turns.length && !unclaimed.size) return [];

  const diarization = await openDiarization(core, recordId);
  // The longest turns come first, so that each brief one has sure voices to choose between.
  const longestFirst = [...block.turns].sort(
    (a, b) => (b.voice?.seconds ?? 0) - (a.voice?.seconds ?? 0),
  );
  const voices = new Map(
    longestFirst.map((turn) => {
      const { voice, lang, lines } = turn;
      const former = mostOverlapping(nearby, {
        startMs: lines[0].startMs,
        endMs: lines.at(-1)!.endMs,
      });
      // A line that the user moved says nothing about its voice.
      const formerly = (!former?.speakerIsChosen && former?.speakerId) || null;
      return [turn, voice && diarization.add(voice, lang, formerly)];
    }),
  );
  // Without a voices model, everything is one speaker's.
  const only = diarization.speakers[0] ?? draftSpeaker(system, { recordId });
  const writes = block.voiceModel
    ? diarization.assign(block.voiceModel)
    : [speakerWrites.add(only)];

  block.turns.forEach((turn) => {
    const voice = voices.get(turn);
    for (const line of turn.lines) {
      const kept = edited.reduce(
        (sum, other) => sum + Math.max(0, overlap(other, line)),
        0,
      );
      if (kept > (line.endMs - line.startMs) / 2) continue;
      const chosen = mostOverlapping(given, line);
      const speakerIsChosen =
        (chosen && overlap(chosen, line) > shorterOf(chosen, line) / 2) || null;
      const former = (speakerIsChosen ? chosen : mostOverlapping(nearby, line))
        ?.speakerId;
      const keepsSpeaker =
        former &&
        (speakerIsChosen || !voice || diarization.confirmed.has(former));
      const speakerId = keepsSpeaker ? former : (voice?.speakerId ?? only.id);
      const old = mostOverlapping([...unclaimed], line);
      const heard = { ...line, speakerId, speakerIsChosen };
      const segment = old ?? segments.draft({ recordId, ...heard });
      if (old) {
        unclaimed.delete(old);
        writes.push(segmentWrites.hearAgain(old, heard));
      } else writes.push(segmentWrites.add(segment));
      if (voice) writes.push(linkLine(segment.id, voice));
    }
  });

  return [
    ...writes,
    ...[...unclaimed].map(({ id }) => segmentWrites.remove(id)),
    speakerWrites.removeSilent(recordId),
    speakerWrites.defaultLabels(recordId),
  ];
}
