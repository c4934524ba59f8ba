import { NOTE_KINDS, type NoteKind, type Sphere } from "@/models";
import { dot, poolVectors } from "@/utils";

import type { Meaning } from "../../meaning";
import { contentWords, shareAmong } from "../../writer";
import {
  WORTH_SHOWING,
  type FoundNote,
  type WeighedNote,
} from "../found-note/found-note";
import { prototypesOf, type Prototypes } from "../prototypes/prototypes";

/** What the whole record is like. */
export interface Extent {
  lines: number;
  /** Its length, in Latin letters' worth. */
  weight: number;
  voices: number;
}

const MOST_OF_A_KIND = 10;
const TWO_HOURS_WEIGHT = 120_000;
const MEETING_WEIGHT = 5000;
const KEY_POINT_WEIGHT = 250;
const HIGHLIGHTS = 4;
const SAME_COSINE = 0.8;
const SAME_WORDS = 0.75;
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

/** Meetings hand out tasks at the end. Before that, "I'll…" is mostly about the meeting itself. */
function placeBonus({ kind, at }: FoundNote, extent: Extent): number {
  if (!isMeeting(extent) || kind === "key_point") return 0;
  const place = at / extent.lines;
  if (kind === "decision") return 0.6 * place - 0.1;
  return place > 0.8 ? 0.7 : -0.8;
}

const byScore = (a: FoundNote, b: FoundNote) => b.score - a.score;

/** The few of each kind that are worth weighing by meaning. It keeps the work on a long record bounded. */
export function shortlist(found: FoundNote[], extent: Extent): FoundNote[] {
  const standing = (note: FoundNote) => note.score + placeBonus(note, extent);
  return NOTE_KINDS.flatMap((kind) =>
    found
      .filter(
        (note) => note.kind === kind && standing(note) > WORTH_SHOWING - 1,
      )
      .sort((a, b) => standing(b) - standing(a))
      .slice(0, 2 * Math.max(roomFor(kind, extent), HIGHLIGHTS)),
  );
}

function meaningBonus(
  { kind, vector }: Candidate,
  prototypes: Prototypes,
  gist: Float32Array,
): number {
  const idle = dot(vector!, prototypes.chatter);
  if (kind === "key_point") return 1.5 * (dot(vector!, gist) - idle) - 0.3;
  return 2 * (dot(vector!, prototypes[kind]) - idle);
}

const cosine = (a: Candidate, b: Candidate) =>
  a.vector && b.vector ? dot(a.vector, b.vector) : 0;
const overlap = (a: Candidate, b: Candidate) =>
  shareAmong(a.words, new Set(b.words));

/** "Call Anna" and "Call Ben" are close in meaning, so sameness also takes shared words. */
function saysTheSame(a: Candidate, b: Candidate): boolean {
  const shared = Math.max(overlap(a, b), overlap(b, a));
  if (a.text.includes(b.text) || b.text.includes(a.text)) return true;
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
  meaning: Meaning,
  found: FoundNote[],
  extent: Extent,
) {
  const texts = [...new Set(found.map(({ text }) => text))];
  const vectors = texts.length ? await meaning.embed(texts) : null;
  const prototypes = vectors && (await prototypesOf(meaning));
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
      if (prototypes && gist && !note.written)
        candidate.score += meaningBonus(candidate, prototypes, gist);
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
  const lean = (vector: Float32Array) =>
    dot(vector, prototypes!.work) - dot(vector, prototypes!.life);
  function sphereOf({ vector }: Candidate): Sphere {
    const habit = isMeeting(extent) ? 0.1 : -0.02;
    const known = prototypes && gist && vector;
    return habit + (known ? lean(vector) + 0.5 * lean(gist) : 0) > 0
      ? "work"
      : "life";
  }
  const weighed = (note: Candidate): WeighedNote => ({
    ...note,
    sphere: sphereOf(note),
  });
  return {
    notes: notes.map(weighed),
    highlights: distinct(ownWords, () => HIGHLIGHTS).map(weighed),
  };
}
