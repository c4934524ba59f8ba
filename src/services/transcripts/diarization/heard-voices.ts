import type { Statement } from "@/native";
import type { Core } from "@/services/pipeline";
import { joinVoices, likeness, type Voice } from "@/utils/voice";
import { heardVoicesTable, type HeardVoice } from "@/services/database";

/** This bound keeps each step's work the same, however long the record. */
const MOST_VOICES = 48;

export const forgetVoices = (recordId: string): Statement => ({
  sql: "DELETE FROM heard_voices WHERE recordId = ?",
  params: [recordId],
});

export const linkLine = (segmentId: string, { id }: HeardVoice): Statement => ({
  sql: "INSERT OR REPLACE INTO heard_lines VALUES (?, ?)",
  params: [segmentId, id],
});

export const voicesOf = ({ database }: Core, recordId: string) =>
  heardVoicesTable.select(database, "WHERE recordId = ? ORDER BY rowid", [
    recordId,
  ]);

export const saveVoice = (voice: HeardVoice) =>
  heardVoicesTable.insert(
    voice,
    `ON CONFLICT (id) DO UPDATE SET speakerId = excluded.speakerId, sum = excluded.sum,
       clearSeconds = excluded.clearSeconds, seconds = excluded.seconds, lang = excluded.lang`,
  );

/** The one of `voices` that is most like `voice`, if it is at least `needed` alike. */
export function nearestVoice<Known extends Voice>(
  voices: Known[],
  voice: Voice,
  needed = -Infinity,
): Known | undefined {
  const scores = voices.map((known) => likeness(known, voice));
  const best = Math.max(...scores);
  return best >= needed ? voices[scores.indexOf(best)] : undefined;
}

/** Folds the briefest voices into others of their speaker, so that someone who comes late still finds a place. */
export function makeRoom(voices: HeardVoice[]) {
  const changed = new Set<HeardVoice>();
  const writes: Statement[] = [];
  while (voices.length > MOST_VOICES) {
    const matesOf = (voice: HeardVoice) =>
      voices.filter(
        (other) => other !== voice && other.speakerId === voice.speakerId,
      );
    const briefest = [...voices].sort((a, b) => a.seconds - b.seconds);
    const gone = briefest.find((voice) => matesOf(voice).length) ?? briefest[0];
    const mates = matesOf(gone);
    voices.splice(voices.indexOf(gone), 1);
    changed.delete(gone);
    // With that many people, the briefest keeps its lines and its speaker, but is no longer listened for.
    const kept = nearestVoice(mates, gone);
    if (kept) {
      changed.add(Object.assign(kept, joinVoices(kept, gone)));
      writes.push({
        sql: "UPDATE heard_lines SET voiceId = ? WHERE voiceId = ?",
        params: [kept.id, gone.id],
      });
    }
    writes.push(heardVoicesTable.remove(gone.id));
  }
  return { changed, writes };
}
