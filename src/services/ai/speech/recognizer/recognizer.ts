import { UNKNOWN_LANGUAGE } from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { DiaryError } from "@/localization";
import { baseLanguage, msToSamples } from "@/utils";
import { inReadersScript } from "@/services/text";

import type { SpeechDeps } from "../detector";
import { sentencesOf, textOf, type Sentence } from "../sentences/sentences";
import { lengthOf, type Span } from "../signal";

import { bestOf, readOnce } from "./engine";
import { hearWords } from "./hearing";
import { readInBestLanguage } from "./language-choice";
import { spokenLanguage } from "./spoken-language";

export interface RecognizerOptions {
  /** The only languages that may be spoken. Whisper is used for them where it is installed. */
  langs?: string[];
  /** The language to assume where the speech is too short to tell. */
  likelyLang?: string;
  /** The other languages that have been spoken in the same record. */
  usualLangs?: string[];
  /** Where the detector found speech. What cannot be made out of it becomes a sentence with no text. */
  runs?: Span[];
  /** Asks for Whisper's translation. */
  toEnglish?: boolean;
}

export interface Transcription {
  text: string;
  lang: string;
  /** The same text with its times, where `runs` were given. */
  sentences?: Sentence[];
}

const SHORTEST = msToSamples(100);
export const NOTHING = { text: "", lang: UNKNOWN_LANGUAGE };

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

const knownLanguages = (tags: string[]) =>
  [...new Set(tags.map(baseLanguage))].filter((lang) =>
    SPEECH_LANGUAGES.includes(lang),
  );

export async function recognize(
  deps: SpeechDeps,
  samples: Int16Array,
  options: RecognizerOptions = {},
): Promise<Transcription> {
  const { likelyLang = "", usualLangs = [], toEnglish = false } = options;
  const model = await speechModelFor(deps, options);
  if (!model)
    throw new DiaryError(
      toEnglish ? "speech.needsWhisper" : "speech.needsModel",
    );
  if (samples.length < SHORTEST) return NOTHING;

  const { nativeLang } = deps.settings.get();
  const allowed = knownLanguages(options.langs ?? []);
  const usual = knownLanguages([likelyLang, ...usualLangs]);
  const speech = {
    samples,
    runs: options.runs ?? [{ start: 0, end: samples.length }],
  };
  const read = (part: Int16Array) =>
    readInBestLanguage(
      (odds) => readOnce(deps, model, part, { odds, translates: toEnglish }),
      { allowed, usual: usual.length ? usual : knownLanguages([nativeLang]) },
      part.length,
    );
  const words = await hearWords(
    { read, isAccountable: Boolean(options.runs) },
    speech,
  );
  if (!words.length) return NOTHING;
  if (toEnglish) return { text: textOf(words), lang: "en" };

  function inItsLanguage(text: string, heardAs: string) {
    if (!text) return NOTHING;
    const lang = spokenLanguage(text, heardAs || usual[0], allowed);
    return { text: inReadersScript(text, lang, nativeLang), lang };
  }
  const mostSpoken = bestOf([...new Set(words.map((w) => w.lang))], (lang) =>
    words.reduce(
      (sum, word) =>
        sum + (word.text && word.lang === lang ? lengthOf(word) : 0),
      0,
    ),
  )!;
  const whole = inItsLanguage(textOf(words), mostSpoken);
  if (!options.runs) return whole;
  return {
    ...whole,
    sentences: sentencesOf(speech, words).map((sentence) => ({
      ...sentence,
      ...inItsLanguage(
        sentence.text,
        sentence.lang === mostSpoken ? whole.lang : sentence.lang,
      ),
    })),
  };
}
