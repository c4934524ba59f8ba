import { DiaryError } from "@/localization";
import type { Core } from "@/services/pipeline";
import { peopleTable, speakerWrites, type Person } from "@/services/database";

import { cleanName, personNamed } from "./names";
import { OWNERS_VOICE } from "./owner";

export interface PersonSummary extends Person {
  recordCount: number;
  lastDayKey: string | null;
}

export function createPeople({ database, erase }: Core) {
  async function requirePerson(id: string): Promise<Person> {
    const person = await peopleTable.get(database, id);
    if (!person) throw new DiaryError("people.noSuchPerson");
    return person;
  }

  return {
    /** Those heard most recently come first. */
    list: () =>
      database.query<PersonSummary>(
        `SELECT people.id, name, count(DISTINCT records.id) AS recordCount, max(dayKey) AS lastDayKey FROM people
         LEFT JOIN speakers ON speakers.personId = people.id
         LEFT JOIN live_records records ON records.id = speakers.recordId
         GROUP BY people.id ORDER BY lastDayKey DESC, name`,
      ),

    named: (typed: string) => personNamed(database, cleanName(typed)),

    async rename(id: string, typed: string) {
      const name = cleanName(typed);
      const namesake = await personNamed(database, name);
      if (namesake && namesake.id !== id)
        throw new DiaryError("people.nameTaken", { name: namesake.name });
      await erase([
        peopleTable.update(id, { name }),
        speakerWrites.movePerson(id, { id, name }),
      ]);
    },

    /** The second Person gets the first one's voices and records. */
    async merge(id: string, intoId: string) {
      const gone = await requirePerson(id);
      const kept = await requirePerson(intoId);
      if (gone.id === kept.id) return;
      await erase([
        speakerWrites.movePerson(gone.id, kept),
        {
          sql: "UPDATE voiceprints SET personId = ? WHERE personId = ?",
          params: [kept.id, gone.id],
        },
        peopleTable.remove(gone.id),
      ]);
    },

    /** Whether "This is me" has taught the owner's voice. */
    knowsOwner: async () =>
      (await database.query(`SELECT 1 ${OWNERS_VOICE} LIMIT 1`)).length > 0,
    /** Lines stay as they are. The next conversation asks who the owner is. */
    forgetOwner: () => erase([{ sql: `DELETE ${OWNERS_VOICE}` }]),

    /** Forgets the name and the voice. Their lines stay, as "Other person". */
    remove: (id: string) =>
      erase([
        speakerWrites.forgetPerson(id),
        peopleTable.remove(id),
        speakerWrites.defaultLabels(),
      ]),
  };
}
