import { DiaryError } from "@/localization";
import type { MediaFacts, MediaFault } from "@/native";
import { msToSamples, samplesToMs } from "@/utils";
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
  decodedMs < statedMs * 0.9 - 1000;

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
    async decode(path: string, wavPath: string) {
      const { hasSound, durationMs } = await probe(path);
      if (!hasSound) throw refusal("silent");
      const bytes = msToSamples(durationMs ?? 0) * 2;
      if ((await files.freeBytes()) < bytes + STOP_BELOW_FREE_BYTES)
        throw refusal("noRoom");

      await audioCodec.decode(path, wavPath).catch(explain);
      const samples = ((await files.size(wavPath))! - WAV_HEADER_BYTES) / 2;
      if (fallsShort(samplesToMs(samples), durationMs ?? 0))
        throw refusal("cut");
      if (samples < 1) throw refusal("silent");
    },
  };
}
