import fs from "node:fs/promises";
import path from "node:path";

import { nodePath, unlessMissing, type NodeFolders } from "../files/node";

import type { Secrets } from "./types";

/** A computer keeps each secret in a file that only its user can read. */
export function createNodeSecrets(folders: NodeFolders): Secrets {
  const fileOf = (name: string) => nodePath(folders, `secrets/${name}`);
  return {
    get: async (name) => unlessMissing(fs.readFile(fileOf(name), "utf8")),
    async set(name, value) {
      await fs.mkdir(path.dirname(fileOf(name)), {
        recursive: true,
        mode: 0o700,
      });
      await fs.writeFile(fileOf(name), value, { mode: 0o600 });
    },
    remove: async (name) => fs.rm(fileOf(name), { force: true }),
  };
}
