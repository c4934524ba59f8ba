import { SAMPLE_RATE } from "@/constants";
import { DiaryError } from "@/localization";
import { COMPRESSED_BITS_PER_SECOND } from "@/native";
import { logged, msToSamples, yieldThread } from "@/utils";
import type { Core, JobStep } from "@/services/pipeline";
import { recordScratch } from "@/services/database";

import { compressedFile, joinedFile } from "../audio-files";
import { decodeSamples } from "../compressed-audio";
import type { RecordAudio } from "../record-audio";

import { soundsAlike } from "./sounds-alike";

const CHECK_STEP_SAMPLES = 300 * SAMPLE_RATE;
const ROOM_TO_SPARE = 2;

interface Cursor {
  checkedSamples: number;
}

interface Parts {
  audio: Pick<RecordAudio, "read" | "waveform">;
  /** Makes the compressed file the record's audio, or says that a player still needs the other. */
  adopt(recordId: string): Promise<boolean>;
}

/** The `compress` job: encode, decode all of it again and compare, and only then let the raw audio go. */
export function compressionStep(
  { device: { audioCodec }, files }: Core,
  { audio, adopt }: Parts,
): JobStep<Cursor> {
  return async ({ record: { id, audioPath, durationMs }, cursor }) => {
    const raw = joinedFile(id);
    const compressed = compressedFile(id);
    if (audioPath === compressed) await files.remove(raw);
    if (audioPath !== raw || !durationMs) return { state: "done" };
    const sampleCount = msToSamples(durationMs);
    const isEncoded = (await files.size(compressed)) !== null;
    // A power cut can undo the database's last writes, though the raw file is gone.
    const onlyCopyIsLeft = isEncoded && (await files.size(raw)) === null;

    if (!isEncoded || !(cursor || onlyCopyIsLeft)) {
      const bytes = (durationMs / 1000) * (COMPRESSED_BITS_PER_SECOND / 8);
      if ((await files.freeBytes()) < bytes * ROOM_TO_SPARE)
        return { state: "waiting", waitingFor: "audio" };
      // Stores the peaks while they are cheap to find.
      await audio.waveform(id, 1);
      const encoding = `${recordScratch(id)}/audio.m4a`;
      await audioCodec.encode(raw, encoding);
      await files.move(encoding, compressed);
      return { state: "more", cursor: { checkedSamples: 0 }, progress: 0.5 };
    }

    const from = cursor?.checkedSamples ?? 0;
    if (from >= sampleCount || onlyCopyIsLeft)
      return (await adopt(id))
        ? { state: "done" }
        : { state: "waiting", waitingFor: "audio" };

    const count = Math.min(CHECK_STEP_SAMPLES, sampleCount - from);
    const copy = await decodeSamples(audioCodec, compressed, from, count).catch(
      logged("compression decodeSamples", null),
    );
    await yieldThread();
    if (!copy || !soundsAlike(await audio.read(id, from, count), copy)) {
      await files.remove(compressed);
      throw new DiaryError("recorder.audio.notCompressed");
    }
    return {
      state: "more",
      cursor: { checkedSamples: from + count },
      progress: 0.5 + (from + count) / sampleCount / 2,
    };
  };
}
