import type { Files } from "@/native";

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
