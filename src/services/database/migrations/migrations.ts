import { DiaryError } from "@/localization";
import type { Database } from "@/native";
import { logged } from "@/utils";

import { ASSISTANT } from "./001/assistant";
import { NOTES } from "./001/notes";
import { ONLINE } from "./001/online";
import { RECORDS } from "./001/records";
import { SEARCH } from "./001/search";
import { SPEECH } from "./001/speech";
import { WORDS } from "./001/words";
import { LINE_DAYS } from "./002/line-days";
import { MARKER_LABELS } from "./002/marker-labels";
import { OWNERSHIP } from "./002/ownership";
import { RECALL } from "./002/recall";
import { RESCUE } from "./002/rescue";
import { SUMMARIES } from "./002/summaries";
import { VOICES } from "./002/voices";

/** Entry N takes a database from version N to N + 1. A released entry never changes. */
export const MIGRATIONS = [
  [RECORDS, SPEECH, NOTES, SEARCH, ASSISTANT, WORDS, ONLINE].join(""),
  [OWNERSHIP, RESCUE, LINE_DAYS, MARKER_LABELS, SUMMARIES, VOICES, RECALL].join(
    "",
  ),
];

// secure_delete zeroes freed pages, so that deleted words leave the file.
const CONNECTION_SETTINGS = `
PRAGMA busy_timeout = 10000;
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
PRAGMA foreign_keys = ON;
PRAGMA secure_delete = ON;
PRAGMA temp_store = MEMORY;`;

export async function migrate(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  await database.script(CONNECTION_SETTINGS);
  const [{ user_version: version }] = await database.query<{
    user_version: number;
  }>("PRAGMA user_version");
  if (version > migrations.length) throw new DiaryError("diary.newerDatabase");
  for (let from = version; from < migrations.length; from++) {
    await database.script("BEGIN IMMEDIATE");
    try {
      await database.script(
        `${migrations[from]}; PRAGMA user_version = ${from + 1}; COMMIT`,
      );
    } catch (error) {
      // SQLite may have rolled back by itself; the first error is the one to report.
      await database.script("ROLLBACK").catch(logged("migrations script"));
      throw error;
    }
  }
}
