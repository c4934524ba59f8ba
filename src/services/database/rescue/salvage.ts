import { DATABASE_FILE, type Database, type Device } from "@/native";
import { isOutOfSpace, logged, yieldThread } from "@/utils";

import { MIGRATIONS } from "../migrations/migrations";
import { SCRATCH_FOLDER } from "../paths";
import { SEALED_TABLES } from "../seals";

const WORK_FOLDER = `${SCRATCH_FOLDER}/rescue`;
const WORKING_COPY = `${WORK_FOLDER}/damaged.sqlite`;

// From SQLite's file format.
const PAGE_BYTES = 4096;
const HEADER_BYTES = 100;
const PAGE_COUNTS = { from: 28, to: 40 };
const VERSION_AT = 60;

const PIECE_BYTES = 512 * PAGE_BYTES;
const MOST_ROWS_A_STEP = 4096;
const LAST_LIKELY_ROW = 2 ** 31;

/** Whatever goes wrong in reading a damaged file only means that this part is lost. A full disk stops the rescue. */
const unlessUnreadable = <Result>(work: Promise<Result>) =>
  work.catch((error: unknown) => {
    if (isOutOfSpace(error)) throw error;
    return null;
  });

async function statedVersion({ files }: Device, damaged: string) {
  const [version] = await files
    .read(damaged, VERSION_AT + 3, 1)
    .catch(logged("rescue version", []));
  return version >= 1 && version <= MIGRATIONS.length ? version : null;
}

/** SQLite writes to a file that it opens, so it gets a copy: of the whole pages, under the header of a sound database. */
async function makeWorkingCopy({ database, files }: Device, damaged: string) {
  await database.close();
  const header = await files.read(DATABASE_FILE, 0, HEADER_BYTES);
  await database.open();
  await files.remove(WORK_FOLDER);
  const size = (await files.size(damaged)) ?? 0;
  await files.write(
    WORKING_COPY,
    header.fill(0, PAGE_COUNTS.from, PAGE_COUNTS.to),
  );

  async function append(from: string, to: string, start: number, end: number) {
    for (let at = start; at < end; at += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, end - at);
      const piece = await files
        .read(from, at, length)
        .catch(logged("rescue read", new Uint8Array(length)));
      await files.append(to, piece);
      await yieldThread();
    }
  }
  await append(damaged, WORKING_COPY, HEADER_BYTES, size - (size % PAGE_BYTES));
  const logBytes = (await files.size(`${damaged}-wal`)) ?? 0;
  await append(`${damaged}-wal`, `${WORKING_COPY}-wal`, 0, logBytes);
}

/** Copies a table in steps, and steps over the rows that cannot be read. */
async function copyReadableRows(
  database: Database,
  table: string,
  columns: string,
) {
  const rows = `FROM damaged.${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  async function copyStep(params: number[]) {
    const found = await database.query<{ id: number }>(
      `SELECT min(rowid, ${LAST_LIKELY_ROW}) AS id ${rows}`,
      params,
    );
    const sql = `INSERT OR IGNORE INTO main.${table} (rowid, ${columns}) SELECT rowid, ${columns} ${rows}`;
    await database.write([{ sql, params }]);
    return found.map(({ id }) => id).filter((id) => id < LAST_LIKELY_ROW);
  }

  let count = MOST_ROWS_A_STEP;
  let lastRead = 0;
  for (let next = 0; next < LAST_LIKELY_ROW;) {
    const copied = await unlessUnreadable(copyStep([next, count]));
    if (copied?.length === 0) return;
    if (copied) {
      lastRead = Math.max(next, copied.at(-1)!);
      next = lastRead + 1;
      count = Math.min(MOST_ROWS_A_STEP, count * 2);
    } else if (count > 1) count = Math.ceil(count / 8);
    // The strides grow, since a broken last page hides where the table ends.
    else next += 1 + Math.floor((next - lastRead) / 100);
  }
}

/** Returns whether the table could be read to its end. */
async function copyTable(database: Database, table: string) {
  const shared = await unlessUnreadable(
    database.query<{ name: string }>(
      "SELECT name FROM pragma_table_info(?1, 'main') INTERSECT SELECT name FROM pragma_table_info(?1, 'damaged')",
      [table],
    ),
  );
  if (!shared?.length) return false;
  const columns = shared.map(({ name }) => `"${name}"`).join();
  const sql = `INSERT OR IGNORE INTO main.${table} (${columns}) SELECT ${columns} FROM damaged.${table} NOT INDEXED`;
  if (await unlessUnreadable(database.write([{ sql }]).then(() => true)))
    return true;
  await copyReadableRows(database, table, columns);
  return false;
}

/** The records of which the damaged file's index knows more rows than were saved. */
async function shortOfRows(
  database: Database,
  table: string,
  wasWhole: boolean,
) {
  const count = (schema: string) =>
    `(SELECT count(*) FROM ${schema}.${table} WHERE recordId = records.id)`;
  const short = (where: string, params: string[] = []) =>
    unlessUnreadable(
      database.query<{ id: string }>(
        `SELECT id FROM main.records WHERE ${where} AND ${count("damaged")} > ${count("main")}`,
        params,
      ),
    );
  const ids = (await short("true"))?.map(({ id }) => id);
  if (ids || wasWhole) return ids ?? [];
  const doubtful = [];
  for (const { id } of await database.query<{ id: string }>(
    "SELECT id FROM main.records",
  ))
    if ((await short("id = ?", [id]))?.length !== 0) doubtful.push(id);
  return doubtful;
}

async function copyTables(database: Database, versionIsKnown: boolean) {
  // Damage to a table's description would hide all its rows.
  if (versionIsKnown)
    await unlessUnreadable(
      database.script(`
        UPDATE damaged.sqlite_schema SET sql = sound.sql FROM main.sqlite_schema sound
        WHERE sound.name = sqlite_schema.name AND sound.sql != sqlite_schema.sql;
        PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON`),
    );
  // The search index is made again by its triggers.
  const tables = await database.query<{ name: string }>(
    `SELECT name FROM main.sqlite_schema WHERE type = 'table'
       AND name NOT LIKE 'sqlite%' AND name NOT LIKE 'search%' AND name != 'schema_copy'`,
  );
  const whole = new Set<string>();
  for (const { name } of tables)
    if (await copyTable(database, name)) whole.add(name);

  // One flipped bit could mark a record as deleted, which would cost its audio. The index must say so too.
  const marked = await unlessUnreadable(
    database.query<{ id: string }>(
      "SELECT id FROM damaged.records INDEXED BY records_being_deleted WHERE deleted",
    ),
  );
  await database.write([
    {
      sql: "UPDATE main.records SET deleted = 0 WHERE deleted AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))",
      params: [JSON.stringify(marked ?? [])],
    },
  ]);

  let partial: string[] = [];
  for (const table of SEALED_TABLES)
    partial = partial.concat(
      await shortOfRows(database, table, whole.has(table)),
    );
  return partial;
}

/**
 * Fills the open, empty database with what can be read of a damaged file, and brings it to the present version.
 * Its values and links may need mending. Returns the ids of the records that lost rows.
 */
export async function salvage(device: Device, damaged: string) {
  const { database, files } = device;
  const stated = await statedVersion(device, damaged);
  const version = stated ?? MIGRATIONS.length;
  const run = (migrations: string[]) =>
    database.script(`BEGIN; ${migrations.join(";")}; COMMIT`);

  await database.script("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF");
  await run(MIGRATIONS.slice(0, version));
  await makeWorkingCopy(device, damaged);
  // With a writable schema, SQLite passes over the parts of it that it cannot read.
  await database.script(
    "PRAGMA foreign_keys = OFF; PRAGMA writable_schema = ON",
  );
  const isOpen = await unlessUnreadable(
    database.attach(WORKING_COPY, "damaged").then(() => true),
  );
  const partial = isOpen ? await copyTables(database, stated !== null) : [];
  await database.close();
  await files.remove(WORK_FOLDER);

  await database.open();
  await database.script("PRAGMA foreign_keys = OFF");
  await run([
    ...MIGRATIONS.slice(version),
    `PRAGMA user_version = ${MIGRATIONS.length}`,
  ]);
  return partial;
}
