import { baseLanguage, dot, isForeign } from "@/utils";
import { languageScores } from "@/services/text";
import {
  contentWords,
  fold,
  shareAmong,
  weightOf,
} from "@/services/text/content-words";
import { hasForeignName } from "@/services/text/names";
import { hasForeignNumber, type Passage } from "@/services/text/numbers";

import type { Embeddings } from "../../embeddings";

/** Why generated text may not be shown. */
export type Fault =
  "script" | "length" | "repetition" | "numbers" | "names" | "meaning";

const SCRIPTS = {
  han: /[\u3400-\u9fff]/g,
  kana: /[\u3041-\u3096\u30a1-\u30fa]/g,
  hangul: /[\uac00-\ud7a3]/g,
  latin: /[A-Za-zÀ-ž]+/g,
  other: /[\u0370-\u1dff]+/g,
};
const NEGATION =
  /\b(?:not|never|no|cannot|without|nunca|sin|pas|jamais|sans|nicht|kein\w*|nie|ohne|nao|sem|non|mai|senza)\b(?!,)|n['’]t\b|[不没沒别別]|ない|ません|なし|않|안 |없|못 |말[고자]/;

const TRANSLATION_COSINE = 0.45;
const CLAIM_COSINE = 0.4;
const CLAIM_SHARED_WORDS = 0.5;

/** Whether the text is written in `lang`, apart from names and a borrowed word or two. */
export function isInLanguage(text: string, lang: string): boolean {
  const [han, kana, hangul, latin, other] = Object.values(SCRIPTS).map(
    (script) => text.match(script)?.length ?? 0,
  );
  const base = baseLanguage(lang);
  if (text.includes("\ufffd") || other > 1) return false;
  if (base === "zh") return han >= latin && kana + hangul === 0;
  if (base === "ko") return hangul >= latin && kana === 0 && han * 4 <= hangul;
  if (base === "ja")
    return han + kana >= latin && hangul === 0 && (kana > 0 || han < 8);
  if (han + kana + hangul > 0) return false;
  // Letter statistics tell Latin languages apart only roughly, and the more so in few words.
  const scores = languageScores(text);
  const best = Math.max(0, ...Object.values(scores));
  return latin < 4 || (scores[base] ?? 0) >= best * (latin < 8 ? 0.8 : 0.9);
}

/** The share of the text that says again what it has already said. */
function repeatedShare(text: string): number {
  const plain = fold(text);
  const span = Math.round((12 * plain.length) / (weightOf(plain) || 1));
  const spans = new Set<string>();
  const count = plain.length - span + 1;
  for (let at = 0; at < count; at++) spans.add(plain.slice(at, at + span));
  return count > 0 ? 1 - spans.size / count : 0;
}

/** Whether the text loops, unless its source does too, as a real "no, no, no" does. */
export const loops = (text: string, source = "") =>
  repeatedShare(text) > repeatedShare(source) + 0.3;

export const isNegated = (text: string) => NEGATION.test(fold(text));

export async function checkTranslation(
  embeddings: Embeddings,
  translation: Passage,
  source: Passage,
): Promise<Fault | null> {
  const [length, expected] = [translation.text, source.text].map(weightOf);
  if (!length || length > expected * 2.2 + 20 || length < expected * 0.4 - 6)
    return "length";
  const isCopy = expected > 24 && fold(translation.text) === fold(source.text);
  if (isCopy || !isInLanguage(translation.text, translation.lang))
    return "script";
  if (loops(translation.text, source.text)) return "repetition";
  if (
    hasForeignNumber(translation, [source]) ||
    hasForeignNumber(source, [translation])
  )
    return "numbers";
  const vectors = await embeddings.embed([translation.text, source.text]);
  return vectors && dot(vectors[0], vectors[1]) < TRANSLATION_COSINE
    ? "meaning"
    : null;
}

/**
 * Checks a written sentence against the lines that it cites. Pass their translations as further sources.
 * `speakers` said those lines, and so may be named. `people` are all others who are known by name.
 */
export async function checkClaim(
  embeddings: Embeddings,
  claim: Passage,
  sources: Passage[],
  { speakers = [], people }: { speakers?: string[]; people?: string[] } = {},
): Promise<Fault | null> {
  const texts = sources.map(({ text }) => text);
  const whole = [...speakers, ...texts].join("\n");
  const words = contentWords(claim.text, claim.lang);
  if (!words.length || weightOf(claim.text) > weightOf(whole) * 1.5 + 60)
    return "length";
  if (!isInLanguage(claim.text, claim.lang)) return "script";
  if (loops(claim.text)) return "repetition";
  if (hasForeignNumber(claim, sources)) return "numbers";
  if (hasForeignName(claim, whole, people)) return "names";
  if (isNegated(claim.text) && !isNegated(whole)) return "meaning";

  const vectors = await embeddings.embed([claim.text, ...texts]);
  const isClose = vectors
    ?.slice(1)
    .some((vector) => dot(vector, vectors[0]) >= CLAIM_COSINE);
  if (sources.every(({ lang }) => isForeign(lang, claim.lang)))
    return isClose ? null : "meaning";
  const shared = shareAmong(words, new Set(contentWords(whole, claim.lang)));
  return shared >= CLAIM_SHARED_WORDS && isClose !== false ? null : "meaning";
}
