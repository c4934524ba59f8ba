import { DiaryError } from "@/localization";
import type { Files } from "@/native";
import { SCRATCH_FOLDER } from "@/services/database";
import {
  zipEntries,
  type ByteSource,
  type ZipEntry,
} from "@/services/imports/zip";
import { logged } from "@/utils";

import {
  FORMAT_VERSION,
  leavesFolder,
  MANIFEST_FILE,
  manifestHeadSchema,
  manifestSchema,
  type Manifest,
  type OnProgress,
} from "./format";

export const UNPACK_FOLDER = `${SCRATCH_FOLDER}/restore`;

/** Far above the text of a ten-hour record, or the manifest of a lifetime. */
const MOST_JSON_BYTES = 128_000_000;

const badManifest = () =>
  new DiaryError("archive.altered", { name: MANIFEST_FILE });

/** Undefined when the file is missing, too large or not JSON. */
export async function readJson(files: Files, path: string): Promise<unknown> {
  const size = await files.size(path);
  if (size === null || size > MOST_JSON_BYTES) return undefined;
  const text = new TextDecoder().decode(await files.read(path));
  return (async () => JSON.parse(text))().catch(logged("export's JSON"));
}

async function* entriesOf(source: ByteSource) {
  try {
    yield* zipEntries(source);
  } catch {
    const beginsAsZip =
      String.fromCharCode(...(await source.read(0, 2))) === "PK";
    throw new DiaryError(beginsAsZip ? "archive.cut" : "archive.notAnExport");
  }
}

/** Writes no more than the entry says that it holds. Returns whether it could be read; only the disk's errors are thrown. */
async function extract(
  files: Files,
  entry: ZipEntry,
  path: string,
  onBytes?: (count: number) => void,
) {
  let written = 0;
  let diskError: unknown;
  await files.write(path, new Uint8Array());
  const isRead = await entry
    .copyTo(async (bytes) => {
      if ((written += bytes.length) > entry.bytes)
        throw new RangeError("The entry is longer than it says");
      await files
        .append(path, bytes)
        .catch((error: unknown) => Promise.reject((diskError = error)));
      onBytes?.(bytes.length);
    })
    .then(() => true, logged("export's entry", false));
  if (diskError) throw diskError;
  return isRead;
}

/** Checks every name, and reads the manifest. `root` is the folder that wraps an export which was unpacked and packed again. */
export async function readManifest(
  files: Files,
  source: ByteSource,
): Promise<{ manifest: Manifest; root: string }> {
  let found: ZipEntry | undefined;
  for await (const entry of entriesOf(source)) {
    if (leavesFolder(entry.name))
      throw new DiaryError("archive.unsafePath", { name: entry.name });
    if (
      `/${entry.name}`.endsWith(`/${MANIFEST_FILE}`) &&
      entry.name.length < (found?.name.length ?? Infinity)
    )
      found = entry;
  }
  if (!found || found.bytes > MOST_JSON_BYTES)
    throw new DiaryError("archive.notAnExport");

  const path = `${UNPACK_FOLDER}/${MANIFEST_FILE}`;
  const json = (await extract(files, found, path))
    ? await readJson(files, path)
    : undefined;
  if (json === undefined) throw badManifest();
  const head = manifestHeadSchema.safeParse(json);
  if (!head.success) throw new DiaryError("archive.notAnExport");
  if (head.data.version > FORMAT_VERSION) throw new DiaryError("archive.newer");
  const { data: manifest } = manifestSchema.safeParse(json);
  if (!manifest) throw badManifest();
  return { manifest, root: found.name.slice(0, -MANIFEST_FILE.length) };
}

/**
 * Checks each listed file against its hash, and keeps the sound ones to which `placeOf` gives a path.
 * Returns the names of those that are missing, altered or damaged.
 */
export async function unpack(
  files: Files,
  source: ByteSource,
  { manifest, root }: Awaited<ReturnType<typeof readManifest>>,
  placeOf: (name: string) => string | null,
  onProgress?: OnProgress,
): Promise<string[]> {
  const awaited = new Map(Object.entries(manifest.files));
  const total = [...awaited.values()].reduce(
    (sum, { bytes }) => sum + bytes,
    1,
  );
  let done = 0;
  for await (const entry of entriesOf(source)) {
    const name = entry.name.slice(root.length);
    const listed = entry.name.startsWith(root) ? awaited.get(name) : undefined;
    if (entry.bytes !== listed?.bytes) continue;
    const path = placeOf(name) ?? `${UNPACK_FOLDER}/checked`;
    const isRead = await extract(files, entry, path, (count) =>
      onProgress?.((done += count) / total),
    );
    if (isRead && (await files.sha256(path)) === listed.sha256)
      awaited.delete(name);
    else await files.remove(path);
  }
  return [...awaited.keys()];
}
