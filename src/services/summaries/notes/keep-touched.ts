import {
  segmentsTable,
  type Reader,
  type Segment,
  type StoredNote,
} from "@/services/database";
import { contentWords, shareAmong } from "@/services/ai/writer";

/** A new transcript cuts the same speech a little differently. */
const DRIFT_MS = 20_000;
const SAME_NOTE = 0.5;

const wordsOf = ({ sourceWords }: StoredNote) => sourceWords.split(" ");

/** The line of the present transcript that says what the note's lost source said. */
export async function findSourceAgain(
  database: Reader,
  note: StoredNote,
): Promise<Segment | undefined> {
  const { recordId, atMs } = note;
  if (atMs === null) return undefined;
  const lines = await segmentsTable.select(
    database,
    "WHERE recordId = ? AND endMs >= ? AND startMs <= ? ORDER BY abs(startMs - ?) LIMIT 500",
    [recordId, atMs - DRIFT_MS, atMs + DRIFT_MS, atMs],
  );
  const shares = lines.map(({ text, lang }) =>
    shareAmong(wordsOf(note), new Set(contentWords(text, lang))),
  );
  // With no word in common, as after "Transcribe again as…" another language, the nearest in time is it.
  return lines[shares.indexOf(Math.max(...shares))];
}

/** How surely, from 0 to 1, a fresh note is the one that the user has already dealt with. */
function likeness(fresh: StoredNote, held: StoredNote): number {
  if (held.text === fresh.text) return 1;
  if (held.origin === "added") return 0;
  const a = wordsOf(fresh);
  const b = wordsOf(held);
  const shares = [shareAmong(a, new Set(b)), shareAmong(b, new Set(a))];
  const sameKind = Number(fresh.kind === held.kind);
  if (fresh.segmentId === held.segmentId)
    return 0.7 * Math.max(...shares) + 0.3 * sameKind;
  return 0.8 * Math.min(...shares) * sameKind;
}

/** The fresh notes, less one for each that the user has ticked, edited or removed. */
export function withoutHeld(
  fresh: StoredNote[],
  held: StoredNote[],
): StoredNote[] {
  const left = [...fresh];
  for (const note of held) {
    const likenesses = left.map((other) => likeness(other, note));
    const best = Math.max(...likenesses);
    if (best >= SAME_NOTE) left.splice(likenesses.indexOf(best), 1);
  }
  return left;
}
