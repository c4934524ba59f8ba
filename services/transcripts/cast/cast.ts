import type { Speaker } from "@/models";
import type { Statement } from "@/native";
import { toUnitLength } from "@/utils";

import type { Core } from "../../core";
import { joinVoices, likeness, type Voice } from "../../speech";
import { defineTable, speakersTable } from "../../store";

import { groupVoices } from "./grouping";

/** Turns that surely share a voice. A speaker is a group of these, which may still change while more is heard. */
export interface HeardVoice extends Voice {
  id: string;
  recordId: string;
  speakerId: string | null;
  /** The language that it last spoke at some length. */
  lang: string | null;
}

const voicesTable = defineTable<HeardVoice>("heard_voices", {
  id: "plain",
  recordId: "plain",
  speakerId: "plain",
  sum: "vector",
  weight: "plain",
  seconds: "plain",
  lang: "plain",
});

const SURELY_SAME = 0.58;
/** This bound keeps each step's work the same, however long the record. */
const MOST_VOICES = 64;

export const forgetVoices = (recordId: string): Statement => ({
  sql: "DELETE FROM heard_voices WHERE recordId = ?",
  params: [recordId],
});

export const linkLine = (segmentId: string, { id }: HeardVoice): Statement => ({
  sql: "INSERT OR REPLACE INTO heard_lines VALUES (?, ?)",
  params: [segmentId, id],
});

export const voicesOf = ({ database }: Core, recordId: string) =>
  voicesTable.select(database, "WHERE recordId = ? ORDER BY rowid", [recordId]);

function nearest(voices: HeardVoice[], voice: Voice) {
  const scores = voices.map((known) => likeness(known, voice));
  const score = Math.max(...scores);
  return {
    known: voices[scores.indexOf(score)] as HeardVoice | undefined,
    score,
  };
}

export function sameVoice(
  voices: HeardVoice[],
  voice: Voice,
  needed = SURELY_SAME,
) {
  const { known, score } = nearest(voices, voice);
  return score >= needed ? known : undefined;
}

/** A record's voices and speakers, for one step: `add` its turns, then `assign`. */
export async function openCast(core: Core, recordId: string) {
  const { database, records, system } = core;
  const voices = await voicesOf(core, recordId);
  const speakers = await records.speakers(recordId);
  const confirmed = new Set(
    speakers.filter((speaker) => speaker.confirmed).map(({ id }) => id),
  );
  const changed = new Set<HeardVoice>();
  const pinOf = ({ speakerId }: HeardVoice) =>
    speakerId && confirmed.has(speakerId) ? speakerId : null;

  // The user merged this voice's speaker into another, and its lines show which.
  for (const voice of voices.filter(({ speakerId }) => !speakerId)) {
    const [line] = await database.query<{ speakerId: string | null }>(
      "SELECT speakerId FROM heard_lines JOIN segments ON id = segmentId WHERE voiceId = ? LIMIT 1",
      [voice.id],
    );
    voice.speakerId = line?.speakerId ?? null;
    changed.add(voice);
  }

  /** `formerly` is who said this in the transcript that is being replaced. */
  function add(
    voice: Voice,
    lang: string | null,
    formerly: string | null,
  ): HeardVoice {
    const pin = formerly && confirmed.has(formerly) ? formerly : null;
    const candidates = pin
      ? voices.filter((known) => pinOf(known) === pin)
      : voices;
    let heard = sameVoice(
      candidates,
      voice,
      voices.length < MOST_VOICES ? SURELY_SAME : -1,
    );
    if (heard)
      Object.assign(heard, joinVoices(heard, voice), {
        lang: lang ?? heard.lang,
      });
    else {
      const speakerId = speakers.some(({ id }) => id === formerly)
        ? formerly
        : null;
      voices.push(
        (heard = { ...voice, id: system.newId(), recordId, speakerId, lang }),
      );
    }
    changed.add(heard);
    return heard;
  }

  /** The speaker that a group keeps: the confirmed one, or the one that most of it had. */
  function keptSpeaker(group: HeardVoice[], taken: Set<string>): Speaker {
    const claims = [...group].sort(
      (a, b) => Number(!pinOf(a)) - Number(!pinOf(b)) || b.seconds - a.seconds,
    );
    const id = claims.find(
      ({ speakerId }) => speakerId && !taken.has(speakerId),
    )?.speakerId;
    return (
      speakers.find((speaker) => speaker.id === id) ??
      records.draftSpeaker({ recordId })
    );
  }

  const moveLines = (voice: HeardVoice, to: string): Statement => ({
    sql: `UPDATE segments SET speakerId = ?1 WHERE id IN (SELECT segmentId FROM heard_lines WHERE voiceId = ?2)
            AND speakerId = ?3 AND NOT EXISTS (SELECT 1 FROM speakers WHERE id = ?3 AND confirmed)`,
    params: [to, voice.id, voice.speakerId],
  });

  /** Groups the voices anew, sets each one's `speakerId`, and returns the writes that store that. */
  function assign(voiceModel: string): Statement[] {
    const groups = groupVoices(voices, voices.map(pinOf))
      .map((members) => members.map((index) => voices[index]))
      .map((members) => ({
        members,
        whole: (members as Voice[]).reduce(joinVoices),
      }))
      .sort((a, b) => b.whole.seconds - a.whole.seconds);
    const taken = new Set<string>();
    const writes: Statement[] = [];
    for (const { members, whole } of groups) {
      const speaker = keptSpeaker(members, taken);
      taken.add(speaker.id);
      writes.push(
        speakersTable.insert(
          { ...speaker, voiceEmbedding: toUnitLength(whole.sum), voiceModel },
          "ON CONFLICT (id) DO UPDATE SET voiceEmbedding = excluded.voiceEmbedding, voiceModel = excluded.voiceModel",
        ),
      );
      for (const voice of members.filter(
        ({ speakerId }) => speakerId !== speaker.id,
      )) {
        if (voice.speakerId) writes.push(moveLines(voice, speaker.id));
        voice.speakerId = speaker.id;
        changed.add(voice);
      }
    }
    const upsert =
      "ON CONFLICT (id) DO UPDATE SET speakerId = excluded.speakerId, sum = excluded.sum, weight = excluded.weight, seconds = excluded.seconds, lang = excluded.lang";
    return [
      ...writes,
      ...[...changed].map((voice) => voicesTable.insert(voice, upsert)),
    ];
  }

  return { speakers, confirmed, add, assign };
}
