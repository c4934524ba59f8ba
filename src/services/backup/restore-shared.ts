import type { JobKind } from "@/models";
import { peopleTable, type Person } from "@/services/database";
import type { Core } from "@/services/pipeline";
import { personNamed } from "@/services/transcripts/speakers";

import { languagesSchema } from "./format";
import { fitLinks } from "./links";
import { DIARY_PARTS, PEOPLE } from "./parts";
import { rowSchema, type Row, type Rows } from "./rows";

/** What diary.json holds, without the rows that are malformed. */
export function parseDiaryFile(json: unknown) {
  const languages = languagesSchema.safeParse(json).data?.languages;
  const rows: Rows = {};
  let isWhole = languages !== undefined;
  for (const { key, table } of [PEOPLE, ...DIARY_PARTS]) {
    // An export of an earlier version lacks the later tables.
    const given = (json as Record<string, unknown> | null)?.[key] ?? [];
    const list: unknown[] = Array.isArray(given) ? given : [null];
    const schema = rowSchema(table);
    rows[key] = list.flatMap<Row>((row) => schema.safeParse(row).data ?? []);
    isWhole &&= rows[key].length === list.length;
  }
  // Version 1 kept an answer's remarks as translated text.
  for (const turn of rows.chatTurns)
    turn.remarks = [turn.remarks ?? []]
      .flat()
      .map((text) => (typeof text === "string" ? { text } : text));
  return { languages, rows, isWhole };
}

/** A diary that nobody has used takes the export's languages. Returns the jobs that each restored record needs. */
export async function adoptLanguages(
  { database, settings }: Core,
  languages: ReturnType<typeof parseDiaryFile>["languages"],
): Promise<JobKind[]> {
  const own = await database.query(
    "SELECT 1 FROM records WHERE rescued IS NOT 'found' LIMIT 1",
  );
  if (languages && !settings.get().onboarded && !own.length)
    await settings.update(languages);
  // The search index is not in the export.
  return languages?.nativeLang === settings.get().nativeLang
    ? ["index"]
    : ["translate", "index"];
}

/** Someone who is already in the diary, by id or by name, stays one Person. */
export async function addPeople({ commit, database }: Core, rows: Rows) {
  const known = new Map<unknown, Person>();
  const added: Person[] = [];
  for (const person of rows.people as unknown as Person[]) {
    const existing =
      (await peopleTable.get(database, person.id)) ??
      (await personNamed(database, person.name));
    known.set(person.id, existing ?? person);
    if (existing) continue;
    await commit([peopleTable.insert(person)]);
    added.push(person);
  }
  return { known, added };
}

/** The writes for what belongs to no one record. A day that has a recap here keeps that. */
export async function sharedWrites(
  { database }: Core,
  rows: Rows,
  people: Map<unknown, Person>,
) {
  const recapped = await database.query<{ dayKey: string }>(
    "SELECT dayKey FROM recaps",
  );
  const days = new Set<unknown>(recapped.map(({ dayKey }) => dayKey));
  const wanted: Rows = {};
  for (const { key } of DIARY_PARTS)
    wanted[key] = rows[key]
      .filter((row) => !days.has(row.dayKey))
      .map((row) =>
        people.has(row.personId)
          ? { ...row, personId: people.get(row.personId)!.id }
          : row,
      );
  const fitted = await fitLinks(database, DIARY_PARTS, wanted);
  return DIARY_PARTS.flatMap(({ key, table }) =>
    fitted[key].map((row) => table.insert(row, "ON CONFLICT DO NOTHING")),
  );
}

/** How many there are of each thing that a restore names when it brings some back. */
export async function countShared({ database }: Core) {
  const [counts] = await database.query<
    Record<"people" | "words" | "questions" | "recaps" | "corrections", number>
  >(
    `SELECT (SELECT count(*) FROM people) AS people,
       (SELECT count(*) FROM words WHERE NOT dismissed) AS words,
       (SELECT count(*) FROM chat_turns WHERE role = 'user') AS questions,
       (SELECT count(*) FROM recaps) AS recaps,
       (SELECT count(*) FROM corrections) AS corrections`,
  );
  return counts;
}
