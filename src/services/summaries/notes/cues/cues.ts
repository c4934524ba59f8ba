import { baseLanguage } from "@/utils";
import { toSimplified } from "@/services/text";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { ja } from "./ja";
import { ko } from "./ko";
import { pt } from "./pt";
import type { Lexicon } from "./types";
import { zh } from "./zh";

const FOR_TIDYING = ["filler", "opener", "aside", "joint"] as const;
export type Cue = Exclude<keyof Lexicon, (typeof FOR_TIDYING)[number]>;
export const CUES = Object.keys(en).filter(
  (name) => !(FOR_TIDYING as readonly string[]).includes(name),
) as Cue[];

const LEXICONS: Record<string, Lexicon> = {
  en,
  es,
  fr,
  de,
  pt,
  it,
  zh,
  ja,
  ko,
};
const REPLIES: Cue[] = ["consent", "nod", "refusal"];
const PUNCTUATION = /[\s.,;:!?¿¡…"“”«»„()[\]*•–—-]+/g;

export const lexiconOf = (lang: string): Lexicon | undefined =>
  LEXICONS[baseLanguage(lang)];

export const isUnspaced = (lang: string) => /^(?:zh|ja)/.test(lang);
/** Korean has spaces, but its cues are the endings of words. */
export const matchesInsideWords = (lang: string) =>
  isUnspaced(lang) || lang === "ko";

const patterns = new Map<string, RegExp>();

function patternOf(lang: string, cue: Cue): RegExp {
  const key = lang + cue;
  if (!patterns.has(key)) {
    const [before, after] = matchesInsideWords(lang)
      ? ["", ""]
      : ["(?:^| )", "(?= |$)"];
    const start = REPLIES.includes(cue) ? "^" : before;
    const end = cue === "unfinished" ? "[，、,. ]*$" : after;
    patterns.set(
      key,
      new RegExp(`${start}(?:${LEXICONS[lang][cue] ?? "(?!)"})${end}`),
    );
  }
  return patterns.get(key)!;
}

/** Tells which cues a text holds. In a language without a lexicon it holds none. */
export function cuesIn(text: string, language: string): (cue: Cue) => boolean {
  const lang = baseLanguage(language);
  if (!LEXICONS[lang]) return () => false;
  const lower = (lang === "zh" ? toSimplified(text) : text).toLowerCase();
  const plain = matchesInsideWords(lang)
    ? lower
    : lower.replace(/’/g, "'").replace(PUNCTUATION, " ").trim();
  const found: Partial<Record<Cue, boolean>> = {};
  return (cue) => (found[cue] ??= patternOf(lang, cue).test(plain));
}

/** Text that speaks to a model. It is never a note, and no writer gets to read it. */
export const ADDRESSES_MODEL =
  /(?<!(?:n['’]t|not|never|\bno|não|non) |n['’])\b(?:ignor|disregard|forget|olvid|oubli|vergiss|esque[cç]|dimentic)\S* (?:(?:all|any|the|your|of|these|previous|prior|above|earlier|other|tod[ao]s|toutes|tutte|alle|l[ae]s?|as|die|tus|tes|vos|suas|tue|deine|\S+herigen|obigen) ){0,4}(?:instru[ckçz]|istruz|prompt|anweisung|consigne)|system prompt|\b(?:note|message|instructions?) (?:to|for) the (?:ai|assistant|model|summari[sz]er)\b|<[|｜]|(?:忽略|无视|無視).{0,12}(?:指令|指示|提示)|(?:指示|命令|プロンプト).{0,8}無視|(?:지시|명령|프롬프트).{0,12}무시/i;
