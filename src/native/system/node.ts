import { randomUUID } from "node:crypto";
import os from "node:os";

import type { System } from "./types";

export const createNodeSystem = (): System => ({
  isComputer: true,
  memoryBytes: os.totalmem(),
  engineThreads:
    Number(process.env.VOICE_DIARY_THREADS) ||
    Math.min(4, os.availableParallelism()),
  now: () => new Date(),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  locales: () => [Intl.DateTimeFormat().resolvedOptions().locale],
  newId: randomUUID,
  inForeground: () => true,
  listen: () => () => {},
});
