import { DiaryError } from "@/localization";
import { peopleTable, type Person, type Reader } from "@/services/database";

const LONGEST_NAME = 100;

const folded = (name: string) => name.normalize("NFKC").toLowerCase();

export function cleanName(typed: string): string {
  const name = typed.trim().replace(/\s+/g, " ");
  if (!name) throw new DiaryError("people.emptyName");
  if (name.length > LONGEST_NAME)
    throw new DiaryError("people.longName", { limit: LONGEST_NAME });
  return name;
}

/** Case and character width do not make another person. */
export const personNamed = async (
  database: Reader,
  name: string,
): Promise<Person | undefined> =>
  (await peopleTable.select(database)).find(
    (person) => folded(person.name) === folded(name),
  );
