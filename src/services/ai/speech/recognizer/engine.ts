import { SAMPLE_RATE } from "@/constants";
import type { SpeechFamily, SpeechModel } from "@/models";
import type { Prompting, Recognition } from "@/native";
import { UNPROMPTED } from "@/native/speech-engine/types";

import { gainFor, toFloats } from "../signal";
import type { LoadableModel, ModelDeps } from "../../memory/model-memory";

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

interface Traits {
  size: LoadableModel["size"];
  /** Whether it can be told a language, or asked for English. */
  isPrompted: boolean;
  /** How many samples to give it, silence included, for this many of speech. */
  inputLength(length: number): number;
  decode(text: string): string;
}

const FAMILIES: Record<SpeechFamily, Traits> = {
  whisper: {
    size: "large",
    isPrompted: true,
    inputLength: whisperInput,
    decode: fromHex,
  },
  "qwen3-asr": {
    size: "huge",
    isPrompted: false,
    inputLength: (length) => length,
    decode: (text) => text,
  },
};

/** One pass of the engine over one window. */
export async function recognizeOnce(
  { device: { speechEngine }, memory, system }: ModelDeps,
  model: SpeechModel,
  samples: Int16Array,
  prompting: Prompting,
): Promise<Recognition> {
  const { size, isPrompted, inputLength, decode } = FAMILIES[model.family];
  const floats = toFloats(
    samples,
    gainFor(samples),
    inputLength(samples.length),
  );
  const { text, lang } = await memory.use(
    {
      engine: "speech",
      key: model.id,
      size,
      load: () => speechEngine.load(model, system.engineThreads),
      release: () => speechEngine.release(),
    },
    () => speechEngine.recognize(floats, isPrompted ? prompting : UNPROMPTED),
  );
  return { text: spokenWords(decode(text)), lang };
}
