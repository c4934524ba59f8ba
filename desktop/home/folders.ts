import os from "node:os";
import path from "node:path";

import type { NodeFolders } from "@/native/files/node";

/** Where this computer keeps the diary and the models. */
export function computerFolders(env = process.env): NodeFolders {
  const userData =
    env.XDG_DATA_HOME ||
    path.join(
      os.homedir(),
      process.platform === "darwin"
        ? "Library/Application Support"
        : ".local/share",
    );
  const usual = (name: string) => path.join(userData, "voice-diary", name);
  return {
    home: path.resolve(env.VOICE_DIARY_HOME || usual("diary")),
    models: path.resolve(env.VOICE_DIARY_MODELS || usual("models")),
  };
}
