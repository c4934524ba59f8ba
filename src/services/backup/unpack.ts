import { DiaryError } from "@/localization";
import type { Files } from "@/native";
import { SCRATCH_FOLDER } from "@/services/database";
import {
  zipEntries,
  type ByteSource,
  type ZipEntry,
} from "@/services/imports/zip";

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

/** An archive that cannot be restored. Its message names the cause. */
export class RefusedArchive extends DiaryError {}

export const altered = (name: string) =>
  new RefusedArchive("archive.altered", { name });

export async function readJson(
  files: Files,
  path: string,
  name: string,
): Promise<unknown> {
  const size = await files.size(path);
  if (size === null || size > MOST_JSON_BYTES) throw altered(name);
  const text = new TextDecoder().decode(await files.read(path));
  try {
    return JSON.parse(text);
  } catch {
    throw altered(name);
  }
}

async function* entriesOf(source: ByteSource) {
  try {
    yield* zipEntries(source);
  } catch {
    const beginsAsZip =
      String.fromCharCode(...(await source.read(0, 2))) === "PK";
    throw new RefusedArchive(
      beginsAsZip ? "archive.cut" : "archive.notAnExport",
    );
  }
}

/** Writes no more than the entry says that it holds. */
async function extract(
  files: Files,
  entry: ZipEntry,
  path: string,
  onBytes?: (count: number) => void,
) {
  let written = 0;
  let diskError: unknown;
  await files.write(path, new Uint8Array());
  await entry
    .copyTo(async (bytes) => {
      if ((written += bytes.length) > entry.bytes) throw altered(entry.name);
      await files
        .append(path, bytes)
        .catch((error: unknown) => Promise.reject((diskError = error)));
      onBytes?.(bytes.length);
    })
    .catch(() => Promise.reject(diskError ?? altered(entry.name)));
}

/** Checks every name, and reads the manifest. `root` is the folder that wraps an export which was unpacked and packed again. */
export async function readManifest(
  files: Files,
  source: ByteSource,
): Promise<{ manifest: Manifest; root: string }> {
  let found: ZipEntry | undefined;
  for await (const entry of entriesOf(source)) {
    if (leavesFolder(entry.name))
      throw new RefusedArchive("archive.unsafePath", { name: entry.name });
    if (
      `/${entry.name}`.endsWith(`/${MANIFEST_FILE}`) &&
      entry.name.length < (found?.name.length ?? Infinity)
    )
      found = entry;
  }
  if (!found || found.bytes > MOST_JSON_BYTES)
    throw new RefusedArchive("archive.notAnExport");

  const path = `${UNPACK_FOLDER}/${MANIFEST_FILE}`;
  await extract(files, found, path);
  const json = await readJson(files, path, MANIFEST_FILE);
  const head = manifestHeadSchema.safeParse(json);
  if (!head.success) throw new RefusedArchive("archive.notAnExport");
  if (head.data.version > FORMAT_VERSION)
    throw new RefusedArchive("archive.newer");
  const { data: manifest } = manifestSchema.safeParse(json);
  if (!manifest) throw altered(MANIFEST_FILE);
  return { manifest, root: found.name.slice(0, -MANIFEST_FILE.length) };
}

/** Checks each listed file against its hash, and keeps those to which `placeOf` gives a path. */
export async function unpack(
  files: Files,
  source: ByteSource,
  { manifest, root }: Awaited<ReturnType<typeof readManifest>>,
  placeOf: (name: string) => string | null,
  onProgress?: OnProgress,
) {
  const awaited = new Map(Object.entries(manifest.files));
  const total = [...awaited.values()].reduce(
    (sum, { bytes }) => sum + bytes,
    1,
  );
  let done = 0;
  for await (const entry of entriesOf(source)) {
    const name = entry.name.slice(root.length);
    const listed = entry.name.startsWith(root) ? awaited.get(name) : undefined;
    if (!listed) continue;
    if (entry.bytes !== listed.bytes) throw altered(name);
    const path = placeOf(name) ?? `${UNPACK_FOLDER}/checked`;
    await extract(files, entry, path, (count) =>
      onProgress?.((done += count) / total),
    );
    if ((await files.sha256(path)) !== listed.sha256) throw altered(name);
    awaited.delete(name);
  }
  const [missing] = awaited.keys();
  if (missing) throw altered(missing);
}
