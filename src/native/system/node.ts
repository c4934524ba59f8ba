import { randomUUID } from "node:crypto";
import { existsSync, realpathSync } from "node:fs";
import os from "node:os";

import { knownTimeZone } from "@/utils";

import type { System } from "./types";

/** `TZ` may be the path of a zone's file, such as ":/etc/localtime", for which Node has no name. */
function zoneOfFile() {
  const file = process.env.TZ?.replace(/^:/, "") ?? "";
  return existsSync(file) ? realpathSync(file).split("/zoneinfo/")[1] : null;
}

export const createNodeSystem = (): System => ({
  isComputer: true,
  memoryBytes: os.totalmem(),
  engineThreads:
    Number(process.env.VOICE_DIARY_THREADS) ||
    Math.min(4, os.availableParallelism()),
  now: () => new Date(),
  timeZone: () =>
    knownTimeZone(
      Intl.DateTimeFormat().resolvedOptions().timeZone ?? zoneOfFile(),
    ),
  locales: () => [Intl.DateTimeFormat().resolvedOptions().locale],
  newId: randomUUID,
  inForeground: () => true,
  listen: () => () => {},
});
