import type { InstalledModel } from "@/models";
import { yieldThread, msToSamples, toUnitLength } from "@/utils";

import type { ModelDeps } from "../memory/model-memory";

import { gainFor, toFloats } from "./signal";

/** The model pools any other length wrongly. */
export const VOICE_SAMPLES = msToSamples(2000);

/** The unit vector of up to 2 s of speech. Shorter speech is looped. */
export async function embedVoice(
  { device: { voiceEngine }, memory, system }: ModelDeps,
  model: InstalledModel,
  samples: Int16Array,
): Promise<Float32Array> {
  const looped = toFloats(samples, gainFor(samples), VOICE_SAMPLES);
  for (let at = samples.length || VOICE_SAMPLES; at < VOICE_SAMPLES; at *= 2)
    looped.copyWithin(at, 0, at);
  await yieldThread();
  const embedding = await memory.use(
    {
      engine: "voices",
      key: model.id,
      size: "small",
      load: () =>
        voiceEngine.loadEmbedder(model.files.model, system.engineThreads),
      release: () => voiceEngine.releaseEmbedder(),
    },
    () => voiceEngine.embed(looped),
  );
  return toUnitLength(embedding);
}
