import {
  INTERFACE_LANGUAGE_CODES,
  SAMPLE_RATE,
  UNKNOWN_LANGUAGE,
} from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { DiaryError } from "@/localization";
import type { SpeechModel } from "@/models";
import type { Prompting, Recognition } from "@/native";
import { baseLanguage, msToSamples } from "@/utils";
import { inReadersScript, languageOfText } from "@/services/text";

import type { SpeechDeps } from "../detector";
import { syllablesIn } from "../lines/syllables";
import { quietestPoint } from "../signal";

import { recognizeOnce } from "./engine";
import { seemsCutShort, withoutLoops } from "./guards";
import { spokenLanguage } from "./spoken-language";

export interface RecognizerOptions {
  /** The only languages that may be spoken. Whisper is used for them where it is installed. */
  langs?: string[];
  /** The language to assume where the speech is too short to tell. */
  likelyLang?: string;
  /** Asks for Whisper's translation. */
  toEnglish?: boolean;
}

const SHORTEST = msToSamples(100);
const LONGEST = msToSamples(24_000);
const WORTH_HALVING = msToSamples(2500);
/** On less speech than this, Whisper's guess of a rare language is more often wrong than right. */
const TOO_SHORT_TO_TELL = msToSamples(2500);
const COMMON_LANGUAGES = INTERFACE_LANGUAGE_CODES.map(baseLanguage);
const UNSPACED_END = /[\u3000-\u9fff\uff00-\uffef]$/;

export const joinTexts = (a: string, b: string) =>
  UNSPACED_END.test(a) ? a + b : `${a} ${b}`.trim();

/** The speech model for the job, or null while there is none. */
async function speechModelFor(
  { models }: SpeechDeps,
  { langs, toEnglish }: RecognizerOptions,
) {
  const whisper =
    langs?.length || toEnglish
      ? await models.installed("speech", "whisper")
      : null;
  return whisper ?? (toEnglish ? null : models.installed("speech"));
}

/** Recognizes a window. One that loops or stops early is heard again in halves. */
async function recognizeWhole(
  deps: SpeechDeps,
  model: SpeechModel,
  samples: Int16Array,
  prompting: Prompting,
  mayRetry = true,
): Promise<Recognition> {
  async function inHalves(retry: boolean) {
    const quarter = samples.length >> 2;
    const cut = quietestPoint(samples, { start: quarter, end: 3 * quarter });
    const a = await recognizeWhole(
      deps,
      model,
      samples.subarray(0, cut),
      prompting,
      retry,
    );
    const b = await recognizeWhole(
      deps,
      model,
      samples.subarray(cut),
      prompting,
      retry,
    );
    return {
      text: joinTexts(a.text, b.text),
      lang: (a.text.length >= b.text.length ? a : b).lang,
    };
  }
  if (samples.length > LONGEST) return inHalves(mayRetry);

  const seconds = samples.length / SAMPLE_RATE;
  const { text: raw, lang } = await recognizeOnce(
    deps,
    model,
    samples,
    prompting,
  );
  const text = withoutLoops(raw, seconds);
  const looped = text !== raw;
  if (
    !mayRetry ||
    samples.length < WORTH_HALVING ||
    !(looped || seemsCutShort(text, seconds))
  )
    return { text, lang };
  const again = await inHalves(false);
  return (looped && again.text) ||
    syllablesIn(again.text) > 1.5 * syllablesIn(text)
    ? again
    : { text, lang };
}

/** The language to tell Whisper after it chose one that cannot be right, or null if its choice stands. */
function correctedLanguage(
  { text, lang }: Recognition,
  length: number,
  langs: string[],
  likely?: string,
) {
  if (!lang || !text) return null;
  if (!langs.length)
    return likely &&
      likely !== lang &&
      length < TOO_SHORT_TO_TELL &&
      !COMMON_LANGUAGES.includes(lang)
      ? likely
      : null;
  if (langs.includes(lang)) return null;
  return (
    [languageOfText(text, langs), likely].find(
      (choice) => choice && langs.includes(choice),
    ) ?? langs[0]
  );
}

const toldLanguages = (tags: string[]) =>
  [...new Set(tags.map(baseLanguage))].filter((lang) =>
    SPEECH_LANGUAGES.includes(lang),
  );

export async function recognize(
  deps: SpeechDeps,
  samples: Int16Array,
  options: RecognizerOptions = {},
): Promise<{ text: string; lang: string }> {
  const model = await speechModelFor(deps, options);
  if (!model)
    throw new DiaryError(
      options.toEnglish ? "speech.needsWhisper" : "speech.needsModel",
    );
  if (samples.length < SHORTEST) return { text: "", lang: UNKNOWN_LANGUAGE };

  const langs = toldLanguages(options.langs ?? []);
  const [likely] = toldLanguages([options.likelyLang ?? ""]);
  const task = options.toEnglish ? "translate" : "transcribe";
  const hear = (language: string) =>
    recognizeWhole(deps, model, samples, { language, task });
  const first = await hear(langs.length === 1 ? langs[0] : "");
  const corrected = correctedLanguage(first, samples.length, langs, likely);
  const heard = corrected ? await hear(corrected) : first;

  if (!heard.text) return { text: "", lang: UNKNOWN_LANGUAGE };
  if (options.toEnglish) return { text: heard.text, lang: "en" };
  const lang = spokenLanguage(heard.text, heard.lang || likely, langs);
  return {
    text: inReadersScript(heard.text, lang, deps.settings.get().nativeLang),
    lang,
  };
}
