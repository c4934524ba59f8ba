import { SAMPLE_RATE } from "@/constants";
import type { InstalledModel } from "@/models";
import type { Prompting, Recognition } from "@/native";
import { UNPROMPTED } from "@/native/speech-engine/types";

import { gainFor, toFloats } from "../signal";
import type { ModelDeps } from "../../memory/model-memory";

import { spokenWords } from "./guards";

/**
 * Whisper needs silence to know that the speech is over, and the engine allows it 6 tokens for each second
 * of input. Our encoder pools this silence into a few frames, so it costs next to nothing.
 */
const whisperInput = (length: number) =>
  Math.min(Math.round(1.5 * length) + 4 * SAMPLE_RATE, 29 * SAMPLE_RATE);

/** The engine drops a character that spans two tokens, so our token file spells bytes in hex. */
const fromHex = (hex: string) =>
  new TextDecoder().decode(
    Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16)),
  );

/** One pass of the engine over one window. */
export async function recognizeOnce(
  { device: { speechEngine }, memory, system }: ModelDeps,
  model: InstalledModel,
  samples: Int16Array,
  prompting: Prompting,
): Promise<Recognition> {
  const isWhisper = model.family === "whisper";
  const floats = toFloats(
    samples,
    gainFor(samples),
    isWhisper ? whisperInput(samples.length) : samples.length,
  );
  const { text, lang } = await memory.use(
    {
      engine: "speech",
      key: model.id,
      size: isWhisper ? "large" : "huge",
      load: () => speechEngine.load(model, system.engineThreads),
      release: () => speechEngine.release(),
    },
    () => speechEngine.recognize(floats, isWhisper ? prompting : UNPROMPTED),
  );
  return { text: spokenWords(isWhisper ? fromHex(text) : text), lang };
}
