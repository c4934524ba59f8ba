import { baseLanguage } from "@/utils";
import { languageScores } from "@/services/text";
import { fold, lengthInLetters } from "@/services/text/content-words";
import { HAN, HANGUL, KANA, oneOf } from "@/services/text/characters";

/** Why generated text may not be shown. */
export type Fault =
  | "script"
  | "length"
  | "repetition"
  | "numbers"
  | "names"
  | "meaning"
  | "remark";

const SCRIPTS = {
  han: oneOf(HAN, "g"),
  kana: oneOf(KANA, "g"),
  hangul: oneOf(HANGUL, "g"),
  latin: /[A-Za-zÀ-ž]+/g,
  other: /[\u0370-\u1dff]+/g,
};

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
  const span = Math.round((12 * plain.length) / (lengthInLetters(plain) || 1));
  const spans = new Set<string>();
  const count = plain.length - span + 1;
  for (let at = 0; at < count; at++) spans.add(plain.slice(at, at + span));
  return count > 0 ? 1 - spans.size / count : 0;
}

/** Whether the text loops, unless its source does too, as a real "no, no, no" does. */
export const loops = (text: string, source = "") =>
  repeatedShare(text) > repeatedShare(source) + 0.3;
