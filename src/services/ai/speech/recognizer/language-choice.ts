import { INTERFACE_LANGUAGE_CODES, SAMPLE_RATE } from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { baseLanguage, msToSamples } from "@/utils";
import { languageOfText } from "@/services/text";

import { bestOf, type LanguageOdds, type Reading } from "./engine";
import { namesNoise, withoutLoops, withoutRemarks } from "./guards";

export interface Languages {
  /** The only ones that may be spoken. None means any. */
  allowed: string[];
  /** Those that the speaker and the record have used, the likeliest first. */
  usual: string[];
}

type Read = (odds: LanguageOdds) => Promise<Reading>;

const COMMON_LANGUAGES = INTERFACE_LANGUAGE_CODES.map(baseLanguage);
const ODDS = { usual: 1, common: 0.4, rare: 0.15 };
/** A reading is judged as if it had this many tokens, since languages differ in how many they need. */
const TOKENS_JUDGED = 4;
/** A second guess at the language is hardly ever read at less. */
const LEAST_COST = 0.3;
const POOR_COST = 0.5;
const COST_OF_FAILURE = 2;
export const SURE_CHANCE = 0.9;
const BRIEF = msToSamples(3500);
/** On less speech than this, Whisper's guess of a rare language is more often wrong than right. */
const TOO_SHORT_TO_TELL = msToSamples(2500);

const oddsOf = ({ allowed, usual }: Languages): LanguageOdds =>
  Object.fromEntries(
    (allowed.length ? allowed : SPEECH_LANGUAGES).map((lang) => [
      lang,
      usual.includes(lang)
        ? ODDS.usual
        : ODDS[COMMON_LANGUAGES.includes(lang) ? "common" : "rare"],
    ]),
  );

const loops = ({ text, details }: Reading, length: number) =>
  details?.isCut || withoutLoops(text, length / SAMPLE_RATE) !== text;

/** Hears the window again in the next likeliest language, if that reading could be the better one, and keeps the better. */
async function weighedAgainstRival(
  first: Reading,
  read: Read,
  odds: LanguageOdds,
  length: number,
) {
  const { languageChances } = first.details!;
  const surprise = (lang: string) =>
    -Math.log(languageChances[lang] * odds[lang]);
  const doubt = (reading: Reading) =>
    surprise(reading.lang) +
    TOKENS_JUDGED *
      (loops(reading, length) || !withoutRemarks(reading.text)
        ? COST_OF_FAILURE
        : reading.details!.cost);
  const rival = bestOf(
    Object.keys(odds).filter((lang) => lang !== first.lang),
    (lang) => -surprise(lang),
  );
  if (!rival || surprise(rival) + TOKENS_JUDGED * LEAST_COST >= doubt(first))
    return first;
  const second = await read({ [rival]: 1 });
  return withoutRemarks(second.text) && doubt(second) < doubt(first)
    ? second
    : first;
}

/** A mumble is often taken for a few words of some other language. Real ones are read well, or leave no doubt. */
const isPoorAndForeign = (
  { lang, details }: Reading,
  { allowed, usual }: Languages,
  length: number,
) =>
  ![...allowed, ...usual].includes(lang) &&
  length < BRIEF &&
  details!.cost > POOR_COST &&
  details!.languageChances[lang] < SURE_CHANCE;

/** For an engine that tells no chances: the language to tell it after it chose one that cannot be right. */
function correctedLanguage(
  reading: Reading,
  { allowed, usual }: Languages,
  length: number,
) {
  const { text, lang } = reading;
  if (!lang) return undefined;
  if (allowed.length)
    return allowed.includes(lang)
      ? undefined
      : ([languageOfText(text, allowed), ...usual].find((choice) =>
          allowed.includes(choice),
        ) ?? allowed[0]);
  const isDoubtful =
    loops(reading, length) ||
    (length < TOO_SHORT_TO_TELL && !COMMON_LANGUAGES.includes(lang));
  return isDoubtful && !usual.includes(lang) ? usual[0] : undefined;
}

/** Reads a window of `length` samples in the language that best fits both its sound and what was spoken before. */
export async function readInBestLanguage(
  read: Read,
  languages: Languages,
  length: number,
): Promise<Reading> {
  const odds = oddsOf(languages);
  const first = await read(odds);
  const hasWords = withoutRemarks(first.text);
  if (!hasWords && (!first.details || namesNoise(first.text))) return first;
  if (first.details) {
    const best = await weighedAgainstRival(first, read, odds, length);
    return { ...best, isGuess: isPoorAndForeign(best, languages, length) };
  }
  const corrected = correctedLanguage(first, languages, length);
  return corrected ? read({ [corrected]: 1 }) : first;
}
