import { NO_WATCH } from "@/native";

import type { TalkDeps } from "./talk/talks";

type Connection = typeof import("./connection");

/** The phone's side of the watch app. The watch captures, shows and plays; everything else happens here. */
export function createWatch(deps: TalkDeps) {
  let connection: ReturnType<Connection["connectWatch"]> | undefined;

  /** Stores the recordings that have come, and tells the watch the settings. */
  async function catchUp() {
    if (deps.device.watchLink === NO_WATCH) return;
    connection ??= (require("./connection") as Connection).connectWatch(deps);
    await connection.catchUp();
  }

  deps.lifecycle.onStart(catchUp);
  return { catchUp };
}
