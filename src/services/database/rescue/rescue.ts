import { DiaryError } from "@/localization";
import { DATABASE_FILE, type Database, type Device } from "@/native";
import { logEvent, logged } from "@/utils";

import { FOLLOW_LINES } from "../derived";
import { migrate } from "../migrations/migrations";
import { RECORDS_FOLDER } from "../paths";
import { isDiskFull, type Reserve } from "../reserve";
import { BREAK_SEALS } from "../seals";
import type { Reader } from "../table";

import {
  copySchema,
  findDamage,
  suggestsDamage,
  versionOf,
  type Damage,
  type Depth,
} from "./checks";
import { isRebuilding, mendRows, rebuild, rescueNotice } from "./repair";

/** Up to this size, the whole database is checked at each opening. In a larger one, damage shows when it is met. */
const QUICKLY_CHECKED_BYTES = 4_000_000;

export interface RescueOptions {
  /** Called before a lost or damaged database is repaired. It throws if another process is using the diary. */
  beforeRescue?: () => void;
}

/** Opens the database, whatever state it is in, and gives a connection that repairs damage as soon as a call meets it. */
export async function openWithRescue(
  device: Device,
  reserve: Reserve,
  { beforeRescue }: RescueOptions,
) {
  const { database, files } = device;
  const listeners: (() => Promise<unknown>)[] = [];
  let rescues = 0;
  let checking: Promise<unknown> | null = null;
  let followingUp: Promise<unknown> = Promise.resolve();

  async function prepare() {
    await database.open();
    await migrate(database);
    await copySchema(database);
    await database.script(FOLLOW_LINES + BREAK_SEALS);
  }

  async function repair(damage: Damage) {
    beforeRescue?.();
    logEvent("rescue", { setAside: damage === "pages" });
    await reserve.spendOn(async () => {
      if (damage === "pages") return rebuild(device);
      await database.close();
      await database.open();
      await mendRows(device);
    });
    await prepare();
    rescues++;
  }

  /** Reading needs an index beside the log. With no room for that file, it is kept in memory, for one process alone. */
  async function readVersion() {
    await database.open();
    return versionOf(database).catch(async (error: unknown) => {
      if (!(await isDiskFull(files, error))) throw error;
      await database.close();
      await database.open();
      await database.script("PRAGMA locking_mode = EXCLUSIVE");
      return versionOf(database);
    });
  }

  async function open(): Promise<Damage | null> {
    if (await isRebuilding(device)) return "pages";
    const version = await readVersion();
    if (version === null) return "pages";
    const isLost = !version && (await files.list(RECORDS_FOLDER)).length > 0;
    if (isLost) beforeRescue?.();
    await reserve.spendOn(prepare);
    if (isLost) {
      await database.write(rescueNotice("loss"));
      rescues++;
    }
    if (!version) return null;
    const bytes = (await files.size(DATABASE_FILE)) ?? 0;
    return findDamage(
      database,
      bytes > QUICKLY_CHECKED_BYTES ? "settings" : "all",
    );
  }

  const damage = await open().catch((error: unknown) => {
    if (error instanceof DiaryError || !suggestsDamage(error)) throw error;
    return "pages" as const;
  });
  if (damage) await repair(damage);

  /** Other calls wait meanwhile. Resolves to whether the database was repaired since `before`. */
  async function check(depth: Depth, before = rescues) {
    while (checking) await checking;
    if (rescues > before) return true;
    const work = findDamage(database, depth).then(
      (found) => found && repair(found),
    );
    checking = Promise.allSettled([work]).then(() => (checking = null));
    await work;
    if (rescues === before) return false;
    // Not awaited here: a listener may need a turn that the failed call's caller holds.
    followingUp = (async () => {
      for (const listener of listeners)
        await listener().catch(logged("after rescue"));
    })();
    return true;
  }

  async function guarded<Result>(call: () => Promise<Result>) {
    while (checking) await checking;
    const before = rescues;
    try {
      return await call();
    } catch (error) {
      if (suggestsDamage(error) && (await check("all", before))) return call();
      throw error;
    }
  }

  const connection: Database & Reader = {
    ...database,
    query: (sql, params) => guarded(() => database.query(sql, params)),
    write: (statements) => guarded(() => database.write(statements)),
    script: (sql) => guarded(() => database.script(sql)),
    close: () => followingUp.then(() => guarded(() => database.close())),
    repair: () => check("all"),
  };

  return {
    connection,
    rescue: {
      /** Whether the database was found lost or damaged since it was opened. */
      hasRun: () => rescues > 0,
      /** For a rescue while the diary is open. After one at opening, the start does the same work. */
      onRescued: (listener: () => Promise<unknown>) =>
        void listeners.push(listener),
      /** Looks for damage, repairs it, and waits for all that follows from that. */
      async check(depth: Depth) {
        await check(depth);
        await followingUp;
      },
    },
  };
}
