import { Mutex } from "async-mutex";

import { DiaryError } from "@/localization";
import type { Statement } from "@/native";
import { poolVectors } from "@/utils";
import {
  draftSpeaker,
  peopleTable,
  segmentsTable,
  segmentWrites,
  speakersOf,
  speakersTable,
  speakerWrites,
  voiceprintsTable,
  type Person,
  type Speaker,
} from "@/services/database";

import { identifySpeakers } from "./identify";
import { cleanName, personNamed } from "./names";
import { ownerChoices, recordsWithGuessedOwner } from "./owner";
import { voiceprintsOf, type VoiceprintDeps } from "./voiceprints";

export type Speakers = ReturnType<typeof createSpeakers>;

/** Who a record's voices are, and the user's corrections to that. */
export function createSpeakers(deps: VoiceprintDeps) {
  const { database, commit, records, system } = deps;
  // Naming reads, embeds and then writes; two at once could make the same Person twice.
  const naming = new Mutex();

  async function identify(recordId: string) {
    const record = await records.get(recordId);
    if (!record) return;
    await commit(await identifySpeakers(database, record), recordId);
  }

  async function correct(recordId: string, statements: Statement[]) {
    // A name that a chat gave has no other home, and may be about to go.
    const hasGivenName = (await speakersOf(database, recordId)).some(
      ({ labelIsDefault, personId }) => !labelIsDefault && !personId,
    );
    await (hasGivenName ? deps.erase : commit)(statements, recordId);
    await identify(recordId);
  }

  async function requireSpeaker(id: string): Promise<Speaker> {
    const speaker = await speakersTable.get(database, id);
    if (!speaker) throw new DiaryError("people.noSuchSpeaker");
    return speaker;
  }

  async function spokenMs({ id }: Speaker) {
    const [{ total }] = await database.query<{ total: number }>(
      "SELECT total(endMs - startMs) AS total FROM segments WHERE speakerId = ?",
      [id],
    );
    return total;
  }

  async function absorb(kept: Speaker, gone: Speaker): Promise<Statement[]> {
    const voices = [kept, gone].filter(({ voiceEmbedding }) => voiceEmbedding);
    const shares = await Promise.all(
      voices.map(async (voice) => 1 + (await spokenMs(voice))),
    );
    const voiceEmbedding = voices.length
      ? poolVectors(
          voices.map((voice) => voice.voiceEmbedding!),
          shares,
        )
      : null;
    return [
      segmentWrites.moveSpeaker(gone.id, kept.id),
      speakerWrites.saveVoice({
        ...kept,
        voiceEmbedding,
        voiceModel: voices[0]?.voiceModel ?? null,
      }),
      speakerWrites.remove(gone.id),
    ];
  }

  /** Makes a speaker a Person, or with null the owner, and learns the voice. */
  async function confirm(
    speaker: Speaker,
    person: Person | null,
    before: Statement[] = [],
  ) {
    const personId = person?.id ?? null;
    const prints = await voiceprintsOf(deps, speaker, personId);
    const forget = (id: string): Statement => ({
      sql: "DELETE FROM voiceprints WHERE speakerId = ?",
      params: [id],
    });
    const formerMe = person
      ? []
      : (await speakersOf(database, speaker.recordId)).filter(
          ({ id, isMe, confirmed }) => isMe && confirmed && id !== speaker.id,
        );
    // A chat's sender keeps the name that the chat gave.
    const keepsLabel = !speaker.labelIsDefault && !speaker.personId;
    await correct(speaker.recordId, [
      ...before,
      ...formerMe.flatMap(({ id }) => [
        forget(id),
        speakerWrites.choose(id, { isMe: false, confirmed: false }),
      ]),
      forget(speaker.id),
      speakerWrites.choose(speaker.id, {
        personId,
        isMe: !person,
        confirmed: true,
        label: person?.name,
        labelIsDefault: !person && !keepsLabel,
      }),
      ...prints.map((print) => voiceprintsTable.insert(print)),
    ]);
  }

  return {
    /** Matches a record's voices to the owner and to People, and writes every default label. Call it after writing speakers. */
    identify,

    of: (recordId: string) => speakersOf(database, recordId),
    get: (id: string) => speakersTable.get(database, id),

    /** Links the speaker to the Person of that name, new or existing, who is recognized from then on. */
    name: (speakerId: string, typed: string): Promise<Person> =>
      naming.runExclusive(async () => {
        const name = cleanName(typed);
        const speaker = await requireSpeaker(speakerId);
        const known = await personNamed(database, name);
        const person = known ?? { id: system.newId(), name };
        await confirm(
          speaker,
          person,
          known ? [] : [peopleTable.insert(person)],
        );
        return person;
      }),

    thisIsMe: (speakerId: string) =>
      naming.runExclusive(async () => {
        const guessed = await recordsWithGuessedOwner(database);
        await confirm(await requireSpeaker(speakerId), null);
        for (const recordId of guessed) await identify(recordId);
      }),

    /** The voices to offer under "Which one is you?", or none where there is nothing to ask. */
    ownerChoices: (recordId: string) => ownerChoices(database, recordId),

    /** Answers that question with "None of them". */
    async noneIsMe(recordId: string) {
      const speakers = await speakersOf(database, recordId);
      await correct(
        recordId,
        speakers.map(({ id }) =>
          speakerWrites.choose(id, { isMe: false, confirmed: true }),
        ),
      );
    },

    /** Gives a line to another of the record's speakers, or with null to a new one. */
    async moveLine(segmentId: string, toSpeakerId: string | null) {
      const line = await segmentsTable.get(database, segmentId);
      if (!line) throw new DiaryError("diary.noSuchRecord");
      const target = toSpeakerId
        ? await requireSpeaker(toSpeakerId)
        : draftSpeaker(system, { recordId: line.recordId, confirmed: true });
      if (target.recordId !== line.recordId)
        throw new DiaryError("people.noSuchSpeaker");
      await correct(line.recordId, [
        ...(toSpeakerId ? [] : [speakerWrites.add(target)]),
        segmentWrites.setSpeaker(line.id, target.id),
        speakerWrites.removeIfSilent(line.speakerId),
      ]);
    },

    /** Makes two of a record's voices one, which keeps the second's name. */
    async merge(speakerId: string, intoSpeakerId: string) {
      const gone = await requireSpeaker(speakerId);
      const kept = await requireSpeaker(intoSpeakerId);
      if (gone.id === kept.id || gone.recordId !== kept.recordId)
        throw new DiaryError("people.noSuchSpeaker");
      await correct(kept.recordId, [
        ...(await absorb(kept, gone)),
        speakerWrites.choose(kept.id, { confirmed: true }),
      ]);
    },
  };
}
