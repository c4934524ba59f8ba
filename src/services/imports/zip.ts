import type * as Zip from "@zip.js/zip.js";

import type { ByteSource } from "@/native";
import { yieldThread } from "@/utils";

export type { ByteSource };

const ENTRIES_A_BREATH = 200;

type WriteBytes = (bytes: Uint8Array) => Promise<unknown>;

export interface ZipEntry {
  name: string;
  bytes: number;
  isLocked: boolean;
  copyTo(write: WriteBytes, options?: { checkCrc: boolean }): Promise<unknown>;
}

function zipLibrary(): typeof Zip {
  // This build needs no WebAssembly.
  const library: typeof Zip = require("@zip.js/zip.js/index-native.cjs");
  library.configure({ useWebWorkers: false, useCompressionStream: false });
  return library;
}

function readerOf(source: ByteSource) {
  const reader = new (zipLibrary().Reader)(undefined);
  reader.size = source.size;
  reader.readUint8Array = async (offset, length) => {
    await yieldThread();
    return source.read(offset, Math.min(length, source.size - offset));
  };
  return reader;
}

const streamTo = (write: WriteBytes) =>
  new WritableStream<Uint8Array>({
    write: async (bytes) => void (await write(bytes)),
  });

export interface NewZipEntry {
  name: string;
  input: Uint8Array | AsyncIterable<Uint8Array>;
  lastModified: Date;
}

/**
 * Entries are stored as they are: audio, which is nearly all of a diary, does not shrink.
 * zip.js is not the writer, because it keeps 13 KB in memory for each entry.
 */
export async function writeZip(
  entries: AsyncIterable<NewZipEntry>,
  write: WriteBytes,
) {
  const { makeZip } = require("client-zip") as typeof import("client-zip");
  const reader = makeZip(entries).getReader();
  for (let part; !(part = await reader.read()).done;) await write(part.value);
}

/** The files of a zip, one at a time. Names are not checked here. */
export async function* zipEntries(
  source: ByteSource,
): AsyncGenerator<ZipEntry> {
  const reader = new (zipLibrary().ZipReader)(readerOf(source), {
    filenameValidation: "tolerant",
  });
  let count = 0;
  for await (const entry of reader.getEntriesGenerator()) {
    if (++count % ENTRIES_A_BREATH === 0) await yieldThread();
    if (entry.directory) continue;
    // A Mac that unpacks and packs the folder again spells accents differently.
    yield {
      name: entry.filename.normalize("NFC"),
      bytes: entry.uncompressedSize,
      isLocked: entry.encrypted,
      copyTo: (write, options) =>
        entry.getData(streamTo(write), { checkSignature: options?.checkCrc }),
    };
  }
}
