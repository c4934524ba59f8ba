import {
  FIRST_HEARD,
  segmentsTable,
  speakersTable,
  type Reader,
} from "@/services/database";

export const OWNERS_VOICE = "FROM voiceprints WHERE personId IS NULL";
const OWNER_IS_UNKNOWN = `NOT EXISTS (SELECT 1 ${OWNERS_VOICE})`;

/** The conversations in which "Me" is only whoever spoke first. */
export async function recordsWithGuessedOwner(database: Reader) {
  const records = await database.query<{ recordId: string }>(
    `SELECT recordId FROM speakers WHERE ${OWNER_IS_UNKNOWN} AND voiceEmbedding IS NOT NULL
     GROUP BY recordId HAVING count(*) > 1 AND max(isMe AND NOT confirmed)`,
  );
  return records.map(({ recordId }) => recordId);
}

/** Until the owner's voice is known: a conversation's unnamed voices, each with its longest line to know it by. */
export async function ownerChoices(database: Reader, recordId: string) {
  const voices = await speakersTable.select(
    database,
    `WHERE recordId = ? AND voiceEmbedding IS NOT NULL AND ${OWNER_IS_UNKNOWN} ORDER BY ${FIRST_HEARD}`,
    [recordId],
  );
  const unnamed = voices.filter(({ personId }) => !personId);
  if (voices.length < 2 || !unnamed.some((one) => one.isMe || !one.confirmed))
    return [];
  const choices = await Promise.all(
    unnamed.map(async (speaker) => {
      const [line] = await segmentsTable.select(
        database,
        "WHERE speakerId = ? ORDER BY length(text) DESC LIMIT 1",
        [speaker.id],
      );
      return line ? [{ speaker, line }] : [];
    }),
  );
  return choices.flat();
}
