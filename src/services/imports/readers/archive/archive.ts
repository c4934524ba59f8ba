import { concatBytes } from "@/utils/concat-bytes";
import { pace } from "@/utils";

import { zipEntries, type ZipEntry } from "../../zip";
import {
  MOST_ARCHIVE_ENTRIES,
  MOST_BYTES,
  MOST_DIRECTORY_BYTES,
  MOST_UNPACKED_BYTES,
  requireBytesWithin,
  UnreadableFile,
} from "../../limits";
import { startParsing, type MarkupHandler } from "../markup/markup";
import type { ImportedFile } from "../source";

/** An entry that is ready to be read takes 9 kB, so of pictures and attachments only the names are kept. */
const MAY_BE_READ = /\.(xml|rels|txt|json|html)$/i;

export type Archive = Awaited<ReturnType<typeof openArchive>>;

/** Only the entries that are asked for are read, so a chat with gigabytes of attachments opens quickly. */
export async function openArchive({ files, path, bytes }: ImportedFile) {
  const entries = new Map<string, ZipEntry>();
  const names: string[] = [];
  let unpacked = 0;
  const tooMany = () =>
    new UnreadableFile("tooManyFiles", MOST_ARCHIVE_ENTRIES);
  async function read(offset: number, length: number) {
    if (length > MOST_DIRECTORY_BYTES) throw tooMany();
    return files.read(path, offset, length);
  }
  for await (const entry of zipEntries({ size: bytes, read })) {
    const name = entry.name.replace(/\\/g, "/").replace(/^\//, "");
    if (names.push(name) > MOST_ARCHIVE_ENTRIES) throw tooMany();
    if (MAY_BE_READ.test(name)) entries.set(name, entry);
    await pace();
  }

  /** The stated size is checked before any unpacking, and the zip library stops an entry that outgrows it. */
  async function unpack(
    entry: ZipEntry,
    most: number,
    take: (chunk: Uint8Array) => Promise<unknown>,
  ) {
    if (entry.isLocked) throw new UnreadableFile("locked");
    unpacked += entry.bytes;
    requireBytesWithin(entry.bytes, most, "tooLargeUnpacked");
    requireBytesWithin(unpacked, MOST_UNPACKED_BYTES, "tooLargeUnpacked");
    await entry.copyTo(take, { checkCrc: true });
  }

  return {
    names,
    has: (name: string) => entries.has(name) || names.includes(name),
    async bytesOf(name: string) {
      const chunks: Uint8Array[] = [];
      await unpack(entries.get(name)!, MOST_BYTES.text, async (chunk) => {
        chunks.push(chunk);
        await pace();
      });
      return concatBytes(chunks);
    },
    /** Does nothing when there is no such entry. */
    async parse(name: string, handler: MarkupHandler) {
      const entry = entries.get(name);
      if (!entry) return;
      const parser = await startParsing(handler, "xml");
      const decoder = new TextDecoder();
      await unpack(entry, MOST_UNPACKED_BYTES, (chunk) =>
        parser.write(decoder.decode(chunk, { stream: true })),
      );
      parser.end();
    },
  };
}
