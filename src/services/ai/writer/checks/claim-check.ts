import { dot, isForeign } from "@/utils";
import {
  contentWords,
  fold,
  shareAmong,
  weightOf,
} from "@/services/text/content-words";
import { hasForeignName } from "@/services/text/names";
import { hasForeignNumber, type Passage } from "@/services/text/numbers";

import type { Embeddings } from "../../embeddings";

import { isInLanguage, loops, type Fault } from "./checks";

const NEGATION =
  /\b(?:not|never|no|cannot|without|nunca|sin|pas|jamais|sans|nicht|kein\w*|nie|ohne|nao|sem|non|mai|senza)\b(?!,)|n['’]t\b|[不没沒别別]|ない|ません|なし|않|안 |없|못 |말[고자]/;

const CLAIM_COSINE = 0.4;
const CLAIM_SHARED_WORDS = 0.5;

export const isNegated = (text: string) => NEGATION.test(fold(text));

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
