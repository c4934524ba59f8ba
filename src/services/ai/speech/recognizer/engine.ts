import { SAMPLE_RATE } from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import type { SpeechFamily, SpeechModel } from "@/models";
import type { WhisperToken } from "@/native";
import { UNPROMPTED } from "@/native/speech-engine/types";

import type { LoadableModel, ModelDeps } from "../../memory/model-memory";
import type { TokenTime } from "../sentences/words";
import { gainFor, toFloats } from "../signal";

/** For each language, what its chance is multiplied by. Those left out are ruled out. */
export type LanguageOdds = Record<string, number>;

/** What one pass of an engine made of one window. */
export interface Reading {
  /** With any remarks about noise still in it. */
  text: string;
  /** The language that Whisper worked in. Empty from Qwen3-ASR. */
  lang: string;
  /** Too doubtful to be shown as what was said. */
  isGuess?: boolean;
  /** Only our Whisper graph tells these. */
  details?: {
    times: TokenTime[];
    /** Minus the mean logarithm of the tokens' chances. Clear speech costs about 0.2. */
    cost: number;
    /** The tokens ran out before the text had ended. */
    isCut: boolean;
    languageChances: Record<string, number>;
  };
}

export interface Request {
  odds: LanguageOdds;
  translates: boolean;
}

/** Hindi takes 18 tokens a second. Whisper has room for 448, with its prompt. */
const mostTokens = (samples: number) =>
  Math.min(440, Math.round(16 + (22 * samples) / SAMPLE_RATE));

/** The language with the highest score, or undefined among none. */
export const bestOf = (langs: string[], score: (lang: string) => number) =>
  [...langs].sort((a, b) => score(b) - score(a)).at(0);

function timedText(tokens: WhisperToken[]) {
  const bytes: number[] = [];
  const decode = () => new TextDecoder().decode(Uint8Array.from(bytes));
  const times: TokenTime[] = [];
  for (const token of tokens) {
    const continuesCharacter = (token.bytes[0] & 0xc0) === 0x80;
    if (token.bytes.length && !continuesCharacter)
      times.push({ index: decode().length, sample: token.sample });
    bytes.push(...token.bytes);
  }
  return { text: decode(), times };
}

async function readWithGraph(
  { device }: ModelDeps,
  samples: Int16Array,
  { odds, translates }: Request,
): Promise<Reading> {
  const result = await device.speechEngine.runWhisper(
    toFloats(samples, gainFor(samples)),
    {
      languageOdds: Float32Array.from(SPEECH_LANGUAGES, (l) => odds[l] ?? 0),
      translates,
      mostTokens: mostTokens(samples.length),
    },
  );
  const { tokens } = result;
  const languageChances = Object.fromEntries(
    SPEECH_LANGUAGES.map((lang, at) => [lang, result.languageChances[at]]),
  );
  const { text, times } = timedText(tokens);
  return {
    text,
    lang: bestOf(Object.keys(odds), (l) => odds[l] * languageChances[l])!,
    details: {
      times,
      cost: tokens.reduce((sum, { cost }) => sum + cost, 0) / tokens.length,
      isCut: tokens.at(-1)!.bytes.length > 0,
      languageChances,
    },
  };
}

/** sherpa-onnx drops a character that spans two tokens, so the token file spells bytes in hex. */
const fromHex = (hex: string) =>
  new TextDecoder().decode(
    Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16)),
  );

/** Whisper as release 0.1 prepared it, in three files. It can be told one language, or none. */
async function readWithFormerWhisper(
  { device }: ModelDeps,
  samples: Int16Array,
  { odds, translates }: Request,
): Promise<Reading> {
  // It needs silence to know that the speech is over, and is allowed 6 tokens for each second of input.
  const length = Math.min(
    Math.round(1.5 * samples.length) + 4 * SAMPLE_RATE,
    29 * SAMPLE_RATE,
  );
  const langs = Object.keys(odds);
  const { text, lang } = await device.speechEngine.recognize(
    toFloats(samples, gainFor(samples), length),
    {
      language: langs.length === 1 ? langs[0] : "",
      task: translates ? "translate" : "transcribe",
    },
  );
  return { text: fromHex(text), lang };
}

async function readWithQwen({ device }: ModelDeps, samples: Int16Array) {
  const { text, lang } = await device.speechEngine.recognize(
    toFloats(samples, gainFor(samples)),
    UNPROMPTED,
  );
  // The engine can leave in the model's prompt, and what it made up after its end.
  const [untilEnd] = text.split(/<\|(?:endoftext|im_end)\|>/);
  return { text: untilEnd.split("<asr_text>").at(-1)!, lang };
}

const FAMILIES: Record<
  SpeechFamily,
  {
    size: LoadableModel["size"];
    readerOf(model: SpeechModel): typeof readWithGraph;
  }
> = {
  whisper: {
    size: "large",
    readerOf: ({ files }) =>
      files.graph ? readWithGraph : readWithFormerWhisper,
  },
  "qwen3-asr": { size: "huge", readerOf: () => readWithQwen },
};

/** One pass of the engine over one window. */
export function readOnce(
  deps: ModelDeps,
  model: SpeechModel,
  samples: Int16Array,
  request: Request,
): Promise<Reading> {
  const { speechEngine } = deps.device;
  const { size, readerOf } = FAMILIES[model.family];
  return deps.memory.use(
    {
      engine: "speech",
      key: model.id,
      size,
      load: () => speechEngine.load(model, deps.system.engineThreads),
      release: () => speechEngine.release(),
    },
    () => readerOf(model)(deps, samples, request),
  );
}
