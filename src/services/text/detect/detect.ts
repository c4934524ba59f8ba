import type { eld } from "eld";

import { INTERFACE_LANGUAGE_CODES, UNKNOWN_LANGUAGE } from "@/constants";
import { baseLanguage } from "@/utils";

import { HAN, HANGUL, KANA, oneOf } from "../characters";

import { unpackedNgrams } from "./ngram-table";

/** A few words fit many languages. The app's own are likelier than their rarer neighbours by this much score. */
const FAMILIAR_BONUS = 0.04;
const FAMILIAR = new Set(INTERFACE_LANGUAGE_CODES.map(baseLanguage));
const SAMPLE_LENGTH = 1000;

const SCRIPTS = [KANA, HANGUL, HAN].map((script) => oneOf(script, "g"));
/** Hebrew and Arabic are mostly written without them, and so are the detector's examples. */
const VOWEL_MARKS =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u0652\u0670]/g;
const OTHER_WORD = /[a-z\u00c0-\u1fff]+/gi;
const ADDRESS = /https?:\/\/\S+|\S+@\S+/g;

/** Whole replies that are too short for letter statistics. Those that several languages share tell nothing. */
const REPLIES = Object.entries({
  en: "yes|yeah|yep|hi|hey|hello|bye|thanks|sure|right|sorry|please|good|great|fine|cool|nice|i see|me too",
  es: "sí|hola|adiós|vale|bueno|gracias|perdón",
  fr: "oui|non|ouais|salut|merci|bonjour|voilà|d accord",
  de: "ja|nein|hallo|danke|bitte|genau|gut|tschüss",
  pt: "sim|não|olá|oi|tchau|obrigado|obrigada",
  it: "sì|ciao|grazie|prego|certo|va bene",
  [UNKNOWN_LANGUAGE]:
    "no|ok|okay|oh|ah|eh|uh|um|h?m+|mm hmm|uh huh|(?:ha)+|lol|wow",
}).map(([lang, words]) => ({
  lang,
  pattern: new RegExp(`^(?:${words})(?: (?:${words}))*$`, "i"),
}));

let detector: typeof eld | undefined;

function loadDetector(): typeof eld {
  // By path, because every entry that the package exports loads its own table.
  const { instance, loadData } =
    require("../../../../node_modules/eld/src/languageDetector.js").createEld();
  const { buckets, ...about } = require("./ngrams.json");
  loadData({ ...about, ngrams: unpackedNgrams(buckets) });
  return instance;
}

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;

/** How well the text fits each language, from 0 to 1. Languages that it cannot be are left out. */
export function languageScores(text: string): Record<string, number> {
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .replace(ADDRESS, " ")
    .replace(VOWEL_MARKS, "");
  const [kana, hangul, han] = SCRIPTS.map((script) => count(sample, script));
  const otherWords = count(sample, OTHER_WORD);
  // These scripts settle it, even around a borrowed name such as "iPhone".
  if (kana + hangul + han > otherWords) {
    if (hangul > kana) return { ko: 1 };
    return kana * 12 > han ? { ja: 1 } : { zh: 1, ja: 0.9 };
  }
  if (!otherWords) return {};
  const words = sample.match(OTHER_WORD)!.join(" ");
  const reply =
    otherWords <= 4 && REPLIES.find(({ pattern }) => pattern.test(words));
  if (reply) return reply.lang === UNKNOWN_LANGUAGE ? {} : { [reply.lang]: 1 };
  return (detector ??= loadDetector()).detect(words).getScores();
}

/** The language of a text, as ISO 639-1 or "und". `among` narrows it. */
export function languageOfText(text: string, among?: string[]): string {
  const allowed = among?.map(baseLanguage);
  let best = UNKNOWN_LANGUAGE;
  let bestScore = 0;
  for (const [lang, fit] of Object.entries(languageScores(text))) {
    if (allowed?.length && !allowed.includes(lang)) continue;
    const score = fit + (FAMILIAR.has(lang) ? FAMILIAR_BONUS : 0);
    if (score > bestScore) [best, bestScore] = [lang, score];
  }
  return best;
}
