import { existsSync } from "node:fs";
import path from "node:path";

/** The path of a measuring file in the `shared` folder beside the checkout, or null where that is absent. */
export function sharedFile(relative: string): string | null {
  const file = path.resolve(
    process.env.VOICE_DIARY_SHARED ?? "../shared",
    relative,
  );
  return existsSync(file) ? file : null;
}
