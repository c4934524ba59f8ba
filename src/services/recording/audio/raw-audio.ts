import { CHUNK_SAMPLES } from "@/constants";
import { DiaryError } from "@/localization";
import type { Files } from "@/native";
import { asInt16, bytesOf, logged } from "@/utils";
import { WAV_HEADER_BYTES, wavHeader } from "@/utils/wav";

import { chunkFile, chunkFolder, joinedFile } from "./audio-files";

const CHUNK_BYTES = CHUNK_SAMPLES * 2;
const JOIN_STEP_BYTES = 6 * CHUNK_BYTES;

/** V8 lets some 70 MB of spent buffers pile up during a long join. Hermes has no such method. */
const release = ({ buffer }: Uint8Array) =>
  void (buffer as Partial<ArrayBuffer>).transfer?.(0);

/** The part of each chunk that the bytes from `from` to `to` lie in. */
function* chunkParts(from: number, to: number) {
  for (let at = from; at < to;) {
    const offset = at % CHUNK_BYTES;
    const length = Math.min(CHUNK_BYTES - offset, to - at);
    yield { index: Math.floor(at / CHUNK_BYTES), offset, length, at };
    at += length;
  }
}

/**
 * Uncompressed audio: a joined file, then the chunks that are not in it yet. A chunk's number fixes
 * its place, so the files alone say where a write or a join stopped. Callers take turns for each record.
 */
export function createRawAudio(files: Files) {
  /** The length in bytes of each record that is being appended to. */
  const growing = new Map<string, number>();

  const joinedBytes = async (recordId: string) =>
    Math.max(
      0,
      ((await files.size(joinedFile(recordId))) ?? 0) - WAV_HEADER_BYTES,
    );

  async function storedBytes(recordId: string) {
    let end = await joinedBytes(recordId);
    for (const { name, bytes } of await files.list(chunkFolder(recordId)))
      if (bytes && /^\d+\.pcm$/.test(name))
        end = Math.max(end, parseInt(name, 10) * CHUNK_BYTES + bytes);
    return end;
  }

  const length = async (recordId: string) =>
    Math.floor((growing.get(recordId) ?? (await storedBytes(recordId))) / 2);

  // What a power cut took from a chunk reads as silence, so that later times stay right.
  async function readChunks(recordId: string, from: number, into: Uint8Array) {
    await Promise.all(
      [...chunkParts(from, from + into.length)].map(async (part) => {
        const file = chunkFile(recordId, part.index);
        if (!(await files.size(file))) return;
        const bytes = await files.read(file, part.offset, part.length);
        into.set(bytes, part.at - from);
        release(bytes);
      }),
    );
  }

  const readJoined = (recordId: string, from: number, count: number) =>
    files.read(joinedFile(recordId), WAV_HEADER_BYTES + from, count);

  return {
    length,
    isGrowing: (recordId: string) => growing.has(recordId),
    forget: (recordId: string) => void growing.delete(recordId),

    async read(recordId: string, fromSample: number, count: number) {
      const from = fromSample * 2;
      const joined = await joinedBytes(recordId);
      if (from + count * 2 <= joined)
        return asInt16(await readJoined(recordId, from, count * 2));
      const available = (await length(recordId)) - fromSample;
      const bytes = new Uint8Array(Math.max(0, Math.min(count, available)) * 2);
      const fromJoined = Math.max(0, Math.min(joined - from, bytes.length));
      if (fromJoined) bytes.set(await readJoined(recordId, from, fromJoined));
      await readChunks(recordId, from + fromJoined, bytes.subarray(fromJoined));
      return asInt16(bytes);
    },

    async append(recordId: string, samples: Int16Array) {
      const from = growing.get(recordId) ?? (await storedBytes(recordId));
      // A torn write may have left half a sample, which the first new one completes.
      const bytes = bytesOf(samples).subarray(from % 2);
      growing.delete(recordId);
      for (const part of chunkParts(from, from + bytes.length)) {
        const file = chunkFile(recordId, part.index);
        const start = part.at - from;
        await files.append(file, bytes.subarray(start, start + part.length));
        // So that a power cut costs at most the chunk under way.
        if (part.offset + part.length === CHUNK_BYTES)
          await files.flush(file).catch(logged("flush chunk"));
      }
      growing.set(recordId, from + bytes.length);
    },

    /**
     * Moves a minute of chunks into the joined file, and says whether it is whole. Chunks go as soon as
     * their copy is checked, so that ten hours can be joined on a disk with 2 MB free.
     */
    async joinSome(recordId: string, sampleCount: number): Promise<boolean> {
      const file = joinedFile(recordId);
      const end = sampleCount * 2;
      const from = await joinedBytes(recordId);
      const to = Math.max(from, Math.min(from + JOIN_STEP_BYTES, end));
      const bytes = new Uint8Array(to - from);
      await readChunks(recordId, from, bytes);
      if (!from) await files.write(file, wavHeader(sampleCount));
      await files.append(file, bytes);
      release(bytes);
      await files.flush(file);
      if ((await joinedBytes(recordId)) !== to)
        throw new DiaryError("recorder.audio.notSaved");

      if (to >= end) await files.remove(chunkFolder(recordId));
      else
        for (const { index, offset, length } of chunkParts(from, to))
          if (offset + length === CHUNK_BYTES)
            await files.remove(chunkFile(recordId, index));
      return to >= end;
    },
  };
}
