import type { Files } from "@/native";
import type { DiaryRecord } from "@/services/database";

/** Every file under a folder, by its path within it. */
export async function filesUnder(
  files: Files,
  folder: string,
): Promise<{ path: string; bytes: number }[]> {
  const found = [];
  for (const { name, isFolder, bytes } of await files.list(folder)) {
    if (!isFolder) found.push({ path: name, bytes });
    else
      for (const inner of await filesUnder(files, `${folder}/${name}`))
        found.push({ ...inner, path: `${name}/${inner.path}` });
  }
  return found;
}

/** The files that a record's row names: its audio, and what was imported. */
export const namedFiles = ({
  audioPath,
  audioRemoved,
  sourcePath,
}: DiaryRecord) =>
  [audioRemoved ? null : audioPath, sourcePath].filter((path) => path !== null);

/** A damaged path may be one that no file can have. */
export const isThere = (files: Files, path: string | null) =>
  path !== null && files.size(path).then(Boolean, () => false);

export async function lacksFiles(files: Files, record: DiaryRecord) {
  for (const path of namedFiles(record))
    if (!(await isThere(files, path))) return true;
  return false;
}
