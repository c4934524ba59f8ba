import { i18n } from "@/localization";
import type { Settings } from "@/models";
import { DATABASE_FILE, type Device } from "@/native";
import { isOutOfSpace, logFailure } from "@/utils";

import { migrate } from "../migrations/migrations";
import { DAMAGED_FOLDER } from "../paths";
import { settingWrites } from "../settings";

import { mendLinks, mendRecordIds, shelterLines } from "./links";
import { salvage } from "./salvage";
import { mendValues } from "./values";

/** There while a rescue is under way. It names the folder to which the damaged file goes. */
const UNDER_WAY = `${DAMAGED_FOLDER}/under-way`;
/** The main file comes last, so that its arrival says that all have moved. */
const DATABASE_FILES = ["-shm", "-wal", ""].map((end) => DATABASE_FILE + end);

export const rescueNotice = (rescuedFrom: Settings["rescuedFrom"]) =>
  settingWrites({ rescuedFrom });

/** Makes every row sound, and marks the records that lost something. It needs a connection with no temporary triggers. */
export async function mendRows(device: Device, partial: string[] = []) {
  const { database } = device;
  await database.script("PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON");
  await mendRecordIds(database);
  const touched = await mendValues(database);
  const [language] = await database.query<{ code: string }>(
    "SELECT value ->> '$' AS code FROM settings WHERE name = 'uiLang'",
  );
  // For the default titles of the records that are made anew.
  if (language) await i18n.changeLanguage(language.code);
  await shelterLines(device);
  await mendLinks(database);
  await database.write([
    {
      sql: `UPDATE records SET rescued = ifnull(rescued, 'partial'),
              problem = ifnull(problem, iif(status = 'ready', json_object('code', ?), NULL))
            WHERE id IN (SELECT value FROM json_each(?))`,
      params: ["archive.partlyLost", JSON.stringify([...partial, ...touched])],
    },
    ...rescueNotice("damage"),
  ]);
}

async function emptyDatabase({ database, files }: Device) {
  await database.close();
  for (const file of DATABASE_FILES) await files.remove(file);
  await database.open();
}

export const isRebuilding = async ({ files }: Device) =>
  Boolean(await files.size(UNDER_WAY));

/** Sets the damaged database aside, and makes a new one from what it still holds. After a kill it is done again. */
export async function rebuild(device: Device) {
  const { database, files, system } = device;
  if (!(await isRebuilding(device))) {
    const name = system.now().toISOString().replace(/[:.]/g, "-");
    await files.write(UNDER_WAY, new TextEncoder().encode(name));
    await files.flush(UNDER_WAY);
  }
  const folder = `${DAMAGED_FOLDER}/${new TextDecoder().decode(await files.read(UNDER_WAY))}`;
  const damaged = `${folder}/${DATABASE_FILE}`;
  await database.close();
  if ((await files.size(damaged)) === null)
    for (const file of DATABASE_FILES)
      if ((await files.size(file)) !== null)
        await files.move(file, `${folder}/${file}`);

  await emptyDatabase(device);
  try {
    await mendRows(device, await salvage(device, damaged));
  } catch (error) {
    if (isOutOfSpace(error)) throw error;
    // The app must open all the same. The audio comes back, and the damaged file is kept.
    logFailure("salvage", error);
    await emptyDatabase(device);
    await migrate(database);
    await database.write(rescueNotice("damage"));
  }
  // Closing writes it all to the disk.
  await database.close();
  await files.remove(UNDER_WAY);
}
