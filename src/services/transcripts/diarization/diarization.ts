import type { Statement } from "@/native";
import { toUnitLength } from "@/utils";
import type { Core } from "@/services/pipeline";
import { joinVoices, type Voice } from "@/utils/voice";
import {
  draftSpeaker,
  segmentWrites,
  speakersOf,
  speakerWrites,
  type HeardVoice,
  type Speaker,
} from "@/services/database";

import { groupVoices } from "./grouping";
import { makeRoom, nearestVoice, saveVoice, voicesOf } from "./heard-voices";

const SURELY_SAME = 0.58;

/** A record's voices and speakers, for one step: `add` its turns, then `assign`. */
export async function openDiarization(core: Core, recordId: string) {
  const { database, system } = core;
  const voices = await voicesOf(core, recordId);
  const speakers = await speakersOf(database, recordId);
  const confirmed = new Set(
    speakers.filter((speaker) => speaker.confirmed).map(({ id }) => id),
  );
  const pinOf = ({ speakerId }: HeardVoice) =>
    speakerId && confirmed.has(speakerId) ? speakerId : null;

  // The user merged this voice's speaker into another, and its lines show which.
  const orphans = voices.filter(({ speakerId }) => !speakerId);
  for (const voice of orphans) {
    const [line] = await database.query<{ speakerId: string | null }>(
      "SELECT speakerId FROM heard_lines JOIN segments ON id = segmentId WHERE voiceId = ? LIMIT 1",
      [voice.id],
    );
    voice.speakerId = line?.speakerId ?? null;
  }
  const room = makeRoom(voices);
  const changed = new Set([...orphans, ...room.changed]);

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
    let heard = nearestVoice(candidates, voice, SURELY_SAME);
    const speakerId = speakers.some(({ id }) => id === formerly)
      ? formerly
      : null;
    if (heard)
      Object.assign(heard, joinVoices(heard, voice), {
        lang: lang ?? heard.lang,
        speakerId: heard.speakerId ?? speakerId,
      });
    else
      voices.push(
        (heard = { ...voice, id: system.newId(), recordId, speakerId, lang }),
      );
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
      draftSpeaker(system, { recordId })
    );
  }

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
    const writes = [...room.writes];
    for (const { members, whole } of groups) {
      const speaker = keptSpeaker(members, taken);
      taken.add(speaker.id);
      writes.push(
        speakerWrites.saveVoice({
          ...speaker,
          voiceEmbedding: toUnitLength(whole.sum),
          voiceModel,
        }),
      );
      for (const voice of members.filter(
        ({ speakerId }) => speakerId !== speaker.id,
      )) {
        if (voice.speakerId)
          writes.push(
            segmentWrites.moveVoice(voice.id, voice.speakerId, speaker.id),
          );
        voice.speakerId = speaker.id;
        changed.add(voice);
      }
    }
    return [
      ...writes,
      ...voices.filter((voice) => changed.has(voice)).map(saveVoice),
    ];
  }

  return { speakers, confirmed, add, assign };
}
