import { NOTE_KINDS, type NoteKind, type WorkOrLife } from "@/models";
import { dot, poolVectors } from "@/utils";
import type { Embeddings } from "@/services/ai/embeddings";
import { contentWords, shareAmong } from "@/services/ai/writer";

import {
  TURN_MARK,
  WORTH_SHOWING,
  type FoundNote,
  type WeighedNote,
} from "./found-note";
import { probe } from "./probes/probes";

/** What the whole record is like. */
export interface Extent {
  lines: number;
  /** Its length, in Latin letters' worth. */
  weight: number;
  voices: number;
}

const MOST_OF_A_KIND = 10;
const TWO_HOURS_WEIGHT = 120_000;
const BRIEF_WEIGHT = 600;
const MEETING_WEIGHT = 5000;
const KEY_POINT_WEIGHT = 250;
const HIGHLIGHTS = 4;
const SAME_COSINE = 0.8;
const SAME_WORDS = 0.75;
/** The most that meaning can add to a score, or take from it. */
const MEANING_SWAY = 1.8;
const SHORTLIST = 2.5;
const SUBJECT_COSINE = 0.45;

interface Candidate extends FoundNote {
  words: string[];
  vector?: Float32Array;
}

const isMeeting = ({ weight, voices }: Extent) =>
  voices > 1 && weight > MEETING_WEIGHT;

function roomFor(kind: NoteKind, { weight, voices }: Extent): number {
  const most = MOST_OF_A_KIND * Math.ceil(weight / TWO_HOURS_WEIGHT);
  if (kind === "key_point")
    return Math.min(most, Math.floor(Math.sqrt(weight / KEY_POINT_WEIGHT)));
  // Someone who dictates a list wants all of it.
  return kind === "todo" && voices <= 1 ? most * 3 : most;
}

/** What a note gains or loses by its place, and by the kind of record. */
function placeBonus({ kind, at, cue }: FoundNote, extent: Extent): number {
  if (kind === "key_point") return 0;
  // The more sentences there are, the more of them sound like a task by chance.
  const chance =
    cue === 0 ? 0.4 * Math.max(0, Math.log2(extent.weight / BRIEF_WEIGHT)) : 0;
  if (!isMeeting(extent)) return (kind === "todo" ? 0.4 : 0) - chance;
  // Meetings hand out tasks at the end. Before that, "I'll…" is mostly about the meeting itself.
  const place = at / extent.lines;
  return (
    (kind === "decision" ? 0.5 * place + 0.1 : place > 0.8 ? 1 : -0.8) - chance
  );
}

const byScore = (a: FoundNote, b: FoundNote) => b.score - a.score;

/** The few of each kind that are worth weighing by meaning. It keeps the work on a long record bounded. */
export function shortlist(found: FoundNote[], extent: Extent): FoundNote[] {
  const standing = (note: FoundNote) => note.score + placeBonus(note, extent);
  return NOTE_KINDS.flatMap((kind) =>
    found
      .filter(
        (note) =>
          note.kind === kind && standing(note) > WORTH_SHOWING - MEANING_SWAY,
      )
      .sort((a, b) => standing(b) - standing(a))
      .slice(0, SHORTLIST * Math.max(roomFor(kind, extent), HIGHLIGHTS)),
  );
}

function meaningBonus(
  { kind, cue = 0 }: FoundNote,
  vector: Float32Array,
  gist: Float32Array,
  extent: Extent,
): number {
  const idle = 0.25 * Math.max(0, probe("chatter", vector) + 1);
  if (kind === "key_point") return 1.2 * dot(vector, gist) - 0.5 - idle;
  // In a meeting much sounds like a decision, and "we decided" is one whatever it is about.
  const trust = isMeeting(extent) || cue > 2.5 ? 0.3 : 0.6;
  const bonus = Math.max(
    -MEANING_SWAY,
    Math.min(MEANING_SWAY, trust * probe(kind, vector)),
  );
  return bonus - idle;
}

const cosine = (a: Candidate, b: Candidate) =>
  a.vector && b.vector ? dot(a.vector, b.vector) : 0;
const overlap = (a: Candidate, b: Candidate) =>
  shareAmong(a.words, new Set(b.words));

/** "Call Anna" and "Call Ben" are close in meaning, so sameness also takes shared words. */
function saysTheSame(a: Candidate, b: Candidate): boolean {
  const shared = Math.max(overlap(a, b), overlap(b, a));
  if (a.text.includes(b.text) || b.text.includes(a.text)) return true;
  if (a.kind === "key_point" && b.kind === a.kind && cosine(a, b) > SAME_COSINE)
    return true;
  if (a.segmentId === b.segmentId && a.written !== b.written)
    return shared > 0.4;
  return shared >= SAME_WORDS || (shared > 0.6 && cosine(a, b) > SAME_COSINE);
}

function overrides(later: Candidate, earlier: Candidate): boolean {
  if (!later.reverses || later.at <= earlier.at) return false;
  const shared = Math.max(overlap(earlier, later), overlap(later, earlier));
  return (
    shared >= 0.5 || (shared > 0 && cosine(later, earlier) > SUBJECT_COSINE)
  );
}

function distinct(
  candidates: Candidate[],
  room: (kind: NoteKind) => number,
): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    const { kind } = candidate;
    const isFull =
      kept.filter((other) => other.kind === kind).length >= room(kind);
    if (!isFull && !kept.some((other) => saysTheSame(other, candidate)))
      kept.push(candidate);
  }
  return kept;
}

/** Weighs a record's shortlist by meaning, and drops what is weak, said twice or later taken back. Best first. */
export async function mergeNotes(
  embeddings: Embeddings,
  found: FoundNote[],
  extent: Extent,
) {
  const texts = [...new Set(found.map(({ text }) => text))];
  const vectors = texts.length ? await embeddings.embed(texts) : null;
  const gist = vectors && poolVectors(vectors);

  const candidates = found
    .map((note): Candidate => {
      const vector = vectors?.[texts.indexOf(note.text)];
      const candidate = {
        ...note,
        vector,
        words: contentWords(note.text, note.lang),
      };
      candidate.score += placeBonus(note, extent);
      if (vector && gist && !note.written)
        candidate.score += meaningBonus(note, vector, gist, extent);
      return candidate;
    })
    .sort(byScore);

  const strong = candidates.filter(({ score }) => score >= WORTH_SHOWING);
  const outcomes = strong.filter(({ kind }) => kind !== "key_point");
  const withdrawn = outcomes.filter((note) =>
    outcomes.some((later) => overrides(later, note)),
  );
  const stands = ({ text }: Candidate) =>
    !withdrawn.some((gone) => gone.text === text);
  const isKeyPoint = ({ kind }: Candidate) => kind === "key_point";
  const notes = distinct(
    [...outcomes, ...strong.filter(isKeyPoint)].filter(stands),
    (kind) => roomFor(kind, extent),
  );
  const ownWords = candidates.filter(
    (note) => isKeyPoint(note) && !note.written && stands(note),
  );

  // A line leans the way of its record, unless it is clearly about something else.
  function sphereOf({ vector }: Candidate): WorkOrLife {
    const lean =
      vector && gist ? probe("work", vector) + 0.6 * probe("work", gist) : 0;
    return lean + (isMeeting(extent) ? 1 : -0.2) > 0 ? "work" : "life";
  }
  const weighed = (note: Candidate): WeighedNote => ({
    ...note,
    text: note.answer ? note.text + TURN_MARK + note.answer : note.text,
    sphere: sphereOf(note),
  });
  return {
    notes: notes.map(weighed),
    highlights: distinct(ownWords, () => HIGHLIGHTS).map(weighed),
  };
}
