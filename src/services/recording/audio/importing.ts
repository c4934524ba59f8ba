import { DiaryError, type Problem } from "@/localization";
import { joinNotices, notice } from "@/localization/import-notices";
import type { MediaFacts, MediaFault } from "@/native";
import { msToSamples } from "@/utils";
import { WAV_HEADER_BYTES } from "@/utils/wav";
import type { Core } from "@/services/pipeline";

import { STOP_BELOW_FREE_BYTES } from "./storage-limits";

const CAUSES = {
  MEDIA_CUT: "cut",
  MEDIA_UNREADABLE: "unreadable",
} as const satisfies Record<MediaFault, string>;

const refusal = (cause: "cut" | "unreadable" | "empty" | "silent" | "noRoom") =>
  new DiaryError(`recorder.audio.${cause}`);

function explain(error: unknown): never {
  const cause = CAUSES[(error as { code: MediaFault }).code];
  throw cause ? refusal(cause) : error;
}

// Containers round their stated length, and a video's may run a little past its sound.
const fallsShort = (decodedMs: number, statedMs: number) =>
  decodedMs < statedMs * 0.995 - 500;

const SIZE_HEAD_BYTES = 8;
/** A program that writes as it records states a size of this or more. */
const UNKNOWN_SIZE = 0x7f000000;
const SIZE_SLACK_BYTES = 64;

/** The size that a WAV or AIFF file says it has. Decoders go by its real size, and would not notice a cut. */
function statedBytes(head: Uint8Array): number {
  const tag = String.fromCharCode(...head.subarray(0, 4));
  if (head.length < SIZE_HEAD_BYTES || !/RIFF|FORM/.test(tag)) return 0;
  const view = new DataView(head.buffer, head.byteOffset);
  const size = view.getUint32(4, tag === "RIFF");
  return size < UNKNOWN_SIZE ? size : 0;
}

/** Reads other apps' audio and video files. Every error names its cause in the user's language. */
export function createImporting({ device: { audioCodec }, files }: Core) {
  // An import asks about its file just before decoding it, and a probe costs as much as decoding a minute.
  let last: { key: string; facts: MediaFacts } | undefined;

  async function probe(path: string): Promise<MediaFacts> {
    const bytes = await files.size(path);
    if (!bytes) throw refusal("empty");
    const key = `${bytes} ${path}`;
    if (last?.key !== key)
      last = { key, facts: await audioCodec.probe(path).catch(explain) };
    return last.facts;
  }

  return {
    probe,
    /** Returns what the record must say of the sound that it lacks, if any. */
    async decode(path: string, wavPath: string): Promise<Problem | null> {
      const facts = await probe(path);
      const number = facts.channelsByTrack.length;
      const statedMs = facts.durationMs ?? 0;
      if (!number) throw refusal("silent");
      const bytes = msToSamples(statedMs) * 2 * number;
      if ((await files.freeBytes()) < bytes + STOP_BELOW_FREE_BYTES)
        throw refusal("noRoom");

      const { tracks, firstTrackMs, isCut } = await audioCodec
        .decode(path, wavPath, facts)
        .catch(explain);
      if ((await files.size(wavPath))! <= WAV_HEADER_BYTES)
        throw refusal("silent");
      const head = await files.read(path, 0, SIZE_HEAD_BYTES);
      const notices: Problem[] = [];
      if (
        isCut ||
        fallsShort(firstTrackMs, statedMs) ||
        statedBytes(head) > (await files.size(path))! + SIZE_SLACK_BYTES
      )
        notices.push(notice("cutSound"));
      if (tracks > 1) notices.push(notice("tracksInTurn", { number: tracks }));
      if (tracks < number)
        notices.push(notice("tracksLeftOut", { number: number - tracks }));
      return joinNotices(notices);
    },
  };
}
