import { createHash } from "node:crypto";

import type { VoiceEngine } from "@/native";
import { bytesOf } from "@/utils";

/** The real engine, which works only once on each input while `isOn`: long test records repeat their audio. */
export function remembering(
  engine: VoiceEngine,
  isOn = () => true,
): VoiceEngine {
  const results = new Map<string, unknown>();
  async function once<Result>(
    inputs: Float32Array[],
    work: () => Promise<Result>,
  ) {
    if (!isOn()) return work();
    const hash = createHash("md5");
    for (const input of inputs) hash.update(bytesOf(input));
    const key = hash.digest("hex");
    if (!results.has(key)) results.set(key, await work());
    return results.get(key) as Result;
  }
  return {
    ...engine,
    detect: (lanes, state) =>
      once(state ? [...lanes, state] : lanes, () =>
        engine.detect(lanes, state),
      ),
    embed: (samples) => once([samples], () => engine.embed(samples)),
  };
}
