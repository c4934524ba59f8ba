import type { Files } from "@/native";

/** Reports how much of a piece is made, and lets other work through. Rejects when the work is to stop. */
export type Rest = (fraction: number) => Promise<void>;

/** A stretch of a file. Its length is known before it is made, so that a restart can skip it. */
export interface Piece {
  bytes: number;
  make(rest: Rest): Promise<Uint8Array>;
}

/** Lays out each file to make, by name, from the checked downloads in `folder`. It must give the same bytes on every device. */
export type Preparation = (
  files: Files,
  folder: string,
) => Promise<Record<string, Piece[]>>;

/** About 20 ms of arithmetic without a JIT. */
export const WEIGHTS_PER_STEP = 2 ** 17;
/** A phone writes on the JavaScript thread. */
const BYTES_PER_WRITE = 4 * 2 ** 20;

export const ready = (content: Uint8Array): Piece => ({
  bytes: content.length,
  make: async () => content,
});

export const readJson = async <Content>(files: Files, path: string) =>
  JSON.parse(new TextDecoder().decode(await files.read(path))) as Content;

/** Writes whatever part of the pieces is not in the file yet. `onStep` is given the bytes done. */
export async function writePieces(
  files: Files,
  path: string,
  pieces: Piece[],
  onStep: (bytes: number) => Promise<void>,
) {
  const written = (await files.size(path)) ?? 0;
  let start = 0;
  for (const { bytes, make } of pieces) {
    if (start + bytes > written) {
      const content = await make((part) => onStep(start + part * bytes));
      for (
        let at = Math.max(0, written - start);
        at < bytes;
        at += BYTES_PER_WRITE
      ) {
        await files.append(path, content.subarray(at, at + BYTES_PER_WRITE));
        await onStep(start + bytes);
      }
    }
    start += bytes;
  }
}
