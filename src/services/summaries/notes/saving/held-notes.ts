import { contentWords, shareAmong } from "@/services/ai/writer";
import {
  segmentsTable,
  type Reader,
  type Segment,
  type StoredNote,
} from "@/services/database";

/** A new transcript cuts the same speech a little differently. */
const DRIFT_MS = 20_000;
const SAME_NOTE = 0.5;
/** So few values that no word can be read back from its hash. */
const HASH_VALUES = 4093;

const hashOf = (word: string) =>
  [...word].reduce(
    (hash, letter) => (hash * 131 + letter.codePointAt(0)!) % HASH_VALUES,
    7,
  );

/** What a note keeps of its source's words, to know them again without holding them. */
export const hashedWords = (words: string[]) => words.map(hashOf).join(" ");

const hashesOf = ({ sourceWords }: StoredNote) => sourceWords.split(" ");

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
    shareAmong(
      hashesOf(note),
      new Set(hashedWords(contentWords(text, lang)).split(" ")),
    ),
  );
  const most = Math.max(...shares);
  if (most >= SAME_NOTE) return lines[shares.indexOf(most)];
  // With no words in common, as after "Transcribe again as…" another language, it is the line at the same time.
  return lines.find(
    ({ startMs, endMs }) => startMs - 1000 <= atMs && atMs + 500 < endMs,
  );
}

/** How surely, from 0 to 1, a fresh note is the one that was there before. */
function likeness(fresh: StoredNote, earlier: StoredNote): number {
  if (earlier.text === fresh.text) return 2;
  if (earlier.origin === "added") return 0;
  const a = hashesOf(fresh);
  const b = hashesOf(earlier);
  const shares = [shareAmong(a, new Set(b)), shareAmong(b, new Set(a))];
  const sameKind = Number(fresh.kind === earlier.kind);
  if (fresh.segmentId !== earlier.segmentId)
    return 0.8 * Math.min(...shares) * sameKind;
  // Version 1 kept stems, which cannot be compared.
  if (!/^[\d ]+$/.test(earlier.sourceWords)) return SAME_NOTE * sameKind;
  return 0.7 * Math.max(...shares) + 0.3 * sameKind;
}

/** Pairs each note that the user has ticked, edited or removed with the fresh one that says the same, the likest first. */
export function pairNotes(
  held: StoredNote[],
  fresh: StoredNote[],
): Map<StoredNote, StoredNote> {
  const pairs = new Map<StoredNote, StoredNote>();
  const taken = new Set<StoredNote>();
  const candidates = held
    .flatMap((earlier) =>
      fresh.map((note) => ({ earlier, note, score: likeness(note, earlier) })),
    )
    .filter(({ score }) => score >= SAME_NOTE)
    .sort((a, b) => b.score - a.score);
  for (const { earlier, note } of candidates) {
    if (pairs.has(earlier) || taken.has(note)) continue;
    pairs.set(earlier, note);
    taken.add(note);
  }
  return pairs;
}

/** The sentence of a line that a note was made from. */
export function sentenceFor(
  note: StoredNote,
  sentences: string[],
  lang: string,
): string {
  const shares = sentences.map((text) =>
    shareAmong(
      hashesOf(note),
      new Set(hashedWords(contentWords(text, lang)).split(" ")),
    ),
  );
  return sentences[shares.indexOf(Math.max(...shares))]?.trim() ?? "";
}
