import { i18n } from "@/localization";
import type { Statement, System } from "@/native";

import type { Person, Speaker } from "./schema";
import type { Given, Reader } from "./table";
import { speakersTable } from "./tables";

type Identity = Partial<
  Pick<Speaker, "label" | "labelIsDefault" | "isMe" | "personId" | "confirmed">
>;

const NUMBER = "{number}";

/** When a speaker first speaks, as SQL. Those with no line yet come last. */
export const FIRST_HEARD =
  "ifnull((SELECT min(startMs) FROM segments WHERE speakerId = speakers.id), 1e15), speakers.rowid";

const HAS_NO_LINES =
  "NOT EXISTS (SELECT 1 FROM segments WHERE speakerId = speakers.id)";

/** Every way in which a speaker is written. */
export const speakerWrites = {
  add: (speaker: Speaker) =>
    speakersTable.insert(speaker, "ON CONFLICT DO NOTHING"),
  /** Adds the speaker, or gives the stored one this voice. */
  saveVoice: (speaker: Speaker) =>
    speakersTable.insert(
      speaker,
      "ON CONFLICT (id) DO UPDATE SET voiceEmbedding = excluded.voiceEmbedding, voiceModel = excluded.voiceModel",
    ),
  remove: speakersTable.remove,
  removeIfSilent: (id: string | null): Statement => ({
    sql: `DELETE FROM speakers WHERE id = ? AND ${HAS_NO_LINES}`,
    params: [id],
  }),
  /** Removes a record's speakers that have no lines, except those that the user confirmed. */
  removeSilent: (recordId: string): Statement => ({
    sql: `DELETE FROM speakers WHERE recordId = ? AND NOT confirmed AND ${HAS_NO_LINES}`,
    params: [recordId],
  }),

  /** Who the user says that it is. */
  choose: (id: string, identity: Identity) =>
    speakersTable.update(id, identity),
  /** Who it sounds like. The user may have chosen meanwhile, and that stays. */
  match: (id: string, identity: Identity) =>
    speakersTable.update(id, identity, "NOT confirmed"),
  movePerson: (from: string, { id, name }: Person): Statement => ({
    sql: "UPDATE speakers SET personId = ?, label = ? WHERE personId = ?",
    params: [id, name, from],
  }),
  /** Takes a Person's name and voice off their speakers, so that nothing matches them again. */
  forgetPerson: (personId: string): Statement => ({
    sql: "UPDATE speakers SET labelIsDefault = 1, confirmed = 1, voiceEmbedding = NULL, voiceModel = NULL WHERE personId = ?",
    params: [personId],
  }),
  /** Writes "Me", "Other person", "Other person 2"… in the interface language, for one record or for all. */
  defaultLabels: (recordId?: string): Statement => ({
    sql: `UPDATE speakers SET label = wanted.label FROM (
          SELECT id, CASE WHEN isMe THEN ? WHEN place = 1 THEN ? ELSE replace(?, '${NUMBER}', place) END AS label FROM (
            SELECT id, isMe, row_number() OVER (PARTITION BY recordId, isMe ORDER BY ${FIRST_HEARD}) AS place
            FROM speakers WHERE labelIsDefault ${recordId ? "AND recordId = ?" : ""})
        ) AS wanted WHERE wanted.id = speakers.id AND wanted.label != speakers.label`,
    params: [
      i18n.t("people.me"),
      i18n.t("people.other"),
      i18n.t("people.otherNumbered", { number: NUMBER }),
      ...(recordId ? [recordId] : []),
    ],
  }),
};

/** A speaker that is not stored yet. With no label, it gets a default one when the record's speakers are identified. */
export const draftSpeaker = (
  system: System,
  given: Given<Speaker, "recordId">,
): Speaker => ({
  id: system.newId(),
  label: "",
  labelIsDefault: !given.label,
  isMe: false,
  confirmed: false,
  personId: null,
  voiceEmbedding: null,
  voiceModel: null,
  ...given,
});

export const speakersOf = (database: Reader, recordId: string) =>
  speakersTable.select(database, "WHERE recordId = ? ORDER BY rowid", [
    recordId,
  ]);
