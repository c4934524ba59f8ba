import { Mutex } from "async-mutex";

import { i18n } from "@/localization";
import type { Person, Speaker } from "@/models";
import type { Statement } from "@/native";
import { poolVectors } from "@/utils";
import {
  peopleTable,
  segmentsTable,
  speakersTable,
  voiceprintsTable,
} from "@/services/database";

import { identifySpeakers } from "./identify";
import { writeDefaultLabels } from "./labels";
import { cleanName, personNamed } from "./names";
import { voiceprintsOf, type VoiceprintDeps } from "./voiceprints";

export type Speakers = ReturnType<typeof createSpeakers>;

/** Who a record's voices are, and the user's corrections to that. */
export function createSpeakers(deps: VoiceprintDeps) {
  const { database, records, changes, settings, system } = deps;
  // Naming reads, embeds and then writes; two at once could make the same Person twice.
  const turn = new Mutex();

  async function relabelAll() {
    await database.write([writeDefaultLabels()]);
    changes.emit("records");
  }
  settings.follow("uiLang", relabelAll);

  async function identify(recordId: string) {
    const record = await records.get(recordId);
    if (!record) return;
    await database.write(await identifySpeakers(database, record));
    changes.emit("record", recordId);
  }

  async function correct(recordId: string, statements: Statement[]) {
    await database.write(statements);
    await identify(recordId);
    changes.emit("people");
  }

  async function requireSpeaker(id: string): Promise<Speaker> {
    const speaker = await speakersTable.get(database, id);
    if (!speaker) throw new Error(i18n.t("people.noSuchSpeaker"));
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
    const weights = await Promise.all(
      voices.map(async (voice) => 1 + (await spokenMs(voice))),
    );
    const voiceEmbedding = voices.length
      ? poolVectors(
          voices.map((voice) => voice.voiceEmbedding!),
          weights,
        )
      : null;
    return [
      {
        sql: "UPDATE segments SET speakerId = ? WHERE speakerId = ?",
        params: [kept.id, gone.id],
      },
      speakersTable.update(kept.id, {
        voiceEmbedding,
        voiceModel: voices[0]?.voiceModel ?? null,
      }),
      speakersTable.remove(gone.id),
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
      : (await records.speakers(speaker.recordId)).filter(
          ({ id, isMe, confirmed }) => isMe && confirmed && id !== speaker.id,
        );
    // A chat's sender keeps the name that the chat gave.
    const keepsLabel = !speaker.labelIsDefault && !speaker.personId;
    await correct(speaker.recordId, [
      ...before,
      ...formerMe.flatMap(({ id }) => [
        forget(id),
        speakersTable.update(id, { isMe: false, confirmed: false }),
      ]),
      forget(speaker.id),
      speakersTable.update(speaker.id, {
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
    relabelAll,
    get: (id: string) => speakersTable.get(database, id),

    /** Links the speaker to the Person of that name, new or existing, who is recognized from then on. */
    name: (speakerId: string, typed: string): Promise<Person> =>
      turn.runExclusive(async () => {
        const [name, speaker] = [
          cleanName(typed),
          await requireSpeaker(speakerId),
        ];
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
      turn.runExclusive(async () =>
        confirm(await requireSpeaker(speakerId), null),
      ),

    /** Gives a line to another of the record's speakers, or with null to a new one. */
    async moveLine(segmentId: string, toSpeakerId: string | null) {
      const line = await segmentsTable.get(database, segmentId);
      if (!line) throw new Error(i18n.t("diary.noSuchRecord"));
      const target = toSpeakerId
        ? await requireSpeaker(toSpeakerId)
        : records.draftSpeaker({ recordId: line.recordId, confirmed: true });
      if (target.recordId !== line.recordId)
        throw new Error(i18n.t("people.noSuchSpeaker"));
      await correct(line.recordId, [
        ...(toSpeakerId ? [] : [speakersTable.insert(target)]),
        segmentsTable.update(line.id, { speakerId: target.id }),
        {
          sql: "DELETE FROM speakers WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM segments WHERE speakerId = ?1)",
          params: [line.speakerId],
        },
      ]);
    },

    /** Makes two of a record's voices one, which keeps the second's name. */
    async merge(speakerId: string, intoSpeakerId: string) {
      const [gone, kept] = [
        await requireSpeaker(speakerId),
        await requireSpeaker(intoSpeakerId),
      ];
      if (gone.id === kept.id || gone.recordId !== kept.recordId)
        throw new Error(i18n.t("people.noSuchSpeaker"));
      await correct(kept.recordId, [
        ...(await absorb(kept, gone)),
        speakersTable.update(kept.id, { confirmed: true }),
      ]);
    },
  };
}
