import { i18n } from "@/localization";
import type { Person } from "@/models";
import type { Statement } from "@/native";
import type { Core } from "@/services/pipeline";
import { peopleTable } from "@/services/database";

import { writeDefaultLabels } from "./labels";
import { cleanName, personNamed } from "./names";

export interface PersonSummary extends Person {
  recordCount: number;
  lastDayKey: string | null;
}

export function createPeople({ database, changes, scrubber }: Core) {
  async function change(statements: Statement[], write = database.write) {
    await write(statements);
    changes.emit("people");
    changes.emit("records");
  }

  async function requirePerson(id: string): Promise<Person> {
    const person = await peopleTable.get(database, id);
    if (!person) throw new Error(i18n.t("people.noSuchPerson"));
    return person;
  }

  const relink = (from: string, { id, name }: Person): Statement => ({
    sql: "UPDATE speakers SET personId = ?, label = ? WHERE personId = ?",
    params: [id, name, from],
  });

  return {
    /** Those heard most recently come first. */
    list: () =>
      database.query<PersonSummary>(
        `SELECT people.id, name, count(DISTINCT records.id) AS recordCount, max(dayKey) AS lastDayKey FROM people
         LEFT JOIN speakers ON speakers.personId = people.id
         LEFT JOIN records ON records.id = speakers.recordId AND NOT deleted
         GROUP BY people.id ORDER BY lastDayKey DESC, name`,
      ),

    async rename(id: string, typed: string) {
      const name = cleanName(typed);
      const namesake = await personNamed(database, name);
      if (namesake && namesake.id !== id)
        throw new Error(i18n.t("people.nameTaken", { name: namesake.name }));
      await change([
        peopleTable.update(id, { name }),
        relink(id, { id, name }),
      ]);
    },

    /** The second Person gets the first one's voices and records. */
    async merge(id: string, intoId: string) {
      const [gone, kept] = [
        await requirePerson(id),
        await requirePerson(intoId),
      ];
      if (gone.id === kept.id) return;
      await change([
        relink(gone.id, kept),
        {
          sql: "UPDATE voiceprints SET personId = ? WHERE personId = ?",
          params: [kept.id, gone.id],
        },
        peopleTable.remove(gone.id),
      ]);
    },

    /** Forgets the name and the voice. Their lines stay, as "Other person". */
    remove: (id: string) =>
      change(
        [
          {
            sql: "UPDATE speakers SET labelIsDefault = 1, confirmed = 1, voiceEmbedding = NULL, voiceModel = NULL WHERE personId = ?",
            params: [id],
          },
          peopleTable.remove(id),
          writeDefaultLabels(),
        ],
        scrubber.erase,
      ),
  };
}
