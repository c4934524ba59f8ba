import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Those of `words` that are in the bytes of any file under `folder`. */
export function wordsOnDisk(folder: string, words: string[]): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name)));
  return words.filter((word) => files.some((bytes) => bytes.includes(word)));
}
