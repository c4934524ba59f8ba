import { RECORD_ABILITIES } from "@/models";
import type { Statement } from "@/native";
import {
  FIRST_HEARD,
  peopleTable,
  speakersTable,
  speakerWrites,
  voiceprintsTable,
  type DiaryRecord,
  type Reader,
  type Speaker,
} from "@/services/database";

import {
  assignVoices,
  likenesses,
  OWNER,
  STRANGER_SIMILARITY,
  type Likeness,
} from "./matching";

/** The voice to call "Me" when none matched the owner's. */
function presumedOwner(
  record: DiaryRecord,
  voices: number,
  unmatched: Speaker[],
  toOwner: Likeness[],
): Speaker | undefined {
  if (voices > 1) return toOwner.length ? undefined : unmatched[0];
  const isImport = !RECORD_ABILITIES[record.type].isOwnRecording;
  return isImport || toOwner[0]?.similarity < STRANGER_SIMILARITY
    ? undefined
    : unmatched[0];
}

/** The statements that give each of a record's voices its Person and label. What the user chose stays. */
export async function identifySpeakers(
  database: Reader,
  record: DiaryRecord,
): Promise<Statement[]> {
  const speakers = await speakersTable.select(
    database,
    `WHERE recordId = ? ORDER BY ${FIRST_HEARD}`,
    [record.id],
  );
  // A chat's senders come with their names.
  const open = speakers.filter(
    ({ confirmed, labelIsDefault, personId }) =>
      !confirmed && (labelIsDefault || personId),
  );
  const taken = speakers.flatMap(({ confirmed, isMe, personId }) =>
    confirmed ? (isMe ? OWNER : (personId ?? [])) : [],
  );

  const ranked = likenesses(open, await voiceprintsTable.select(database));
  const assigned = assignVoices(ranked, taken);
  if (![...taken, ...assigned.values()].includes(OWNER)) {
    const unmatched = open.filter(({ id }) => !assigned.has(id));
    // Naming the first voice as someone else does not make the second one the owner.
    const candidates =
      speakers.length > 1
        ? unmatched.filter((speaker) => speaker === speakers[0])
        : unmatched;
    const presumed = presumedOwner(
      record,
      speakers.length,
      candidates,
      ranked.filter(({ who }) => who === OWNER),
    );
    if (presumed) assigned.set(presumed.id, OWNER);
  }

  const updates: Statement[] = [];
  for (const { id } of open) {
    const who = assigned.get(id);
    const person =
      who && who !== OWNER ? await peopleTable.get(database, who) : null;
    updates.push(
      speakerWrites.match(id, {
        isMe: who === OWNER,
        personId: person?.id ?? null,
        labelIsDefault: !person,
        label: person?.name,
      }),
    );
  }
  return [...updates, speakerWrites.defaultLabels(record.id)];
}
