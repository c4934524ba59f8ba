import { msToSamples } from "@/utils";
import { UNSPACED } from "@/services/text/characters";

import type { Sentence } from "./sentences";
import { endsSentence } from "./words";

const LONGEST_JOINED = msToSamples(15_000);
const LONGEST_HESITATION = msToSamples(1200);
const ENDS_MID_SENTENCE = /[,，、]$/;
const BEGINS_MID_SENTENCE = /^[a-zß-öø-ÿа-я]/;
const ENDS_UNSPACED = new RegExp(`[${UNSPACED}，、]$`);

/** Whether a pause, not the end of a sentence, lies between the two. */
export const runsOn = (before: Sentence, next: Sentence) =>
  before.lang === next.lang &&
  next.start - before.end <= LONGEST_HESITATION &&
  next.end - before.start <= LONGEST_JOINED &&
  (ENDS_MID_SENTENCE.test(before.text) ||
    (!endsSentence(before.text) && BEGINS_MID_SENTENCE.test(next.text)));

export const joinTexts = (a: string, b: string) =>
  ENDS_UNSPACED.test(a) ? a + b : `${a} ${b}`;
