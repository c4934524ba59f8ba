import type { Sentence } from "@/services/ai/summarizer";
import { namesIn, lengthInLetters, type Passage } from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";

import { cuesIn, isUnspaced } from "../cues/cues";
import { has } from "../sentences";

const LOOK_BACK = 4;
const MOST_SENTENCES = 3;
const LONGEST_NOTE = 280;
/** Stands between two speakers' sentences. */
const SPEAKER_CHANGE = " — ";

/** A name such as "Jo" looks like a stumble. */
const isBroken = (sentence: Sentence) =>
  has(sentence, "unfinished") ||
  (has(sentence, "stumble") && !/ [A-Z][a-z]\b/.test(sentence.text));
/** "The client was calm, they renewed." */
const explainsItself = ({ text }: Sentence) =>
  /^(?:The|My|Our) (?:(?!\b(?:s?he|him|her|they|them)\b)[^,])+,.*\bthe[ym]\b/.test(
    text,
  );
const isSubstantial = (sentence: Sentence) =>
  sentence.words.length >= 2 && !has(sentence, "chatter", "consent");
const namesSomeone = (sentence: Sentence) =>
  namesIn(sentence).some(
    (name) => !weekdaysIn({ ...sentence, text: name }).length,
  );

/** Whether a text has a "he" or a "that" and no name before it. */
export function leansOnOthers(passage: Passage) {
  const holds = cuesIn(passage.text, passage.lang);
  const [name] = namesIn(passage);
  const opensWithName =
    name && passage.text.indexOf(name) < passage.text.length / 2;
  return holds("pointer") || (holds("thirdPerson") && !opensWithName);
}

/** The earlier sentence that says who "he" or what "that" is: -1 when none does, and null when none is needed. */
function explanationOf(sentences: Sentence[], index: number): number | null {
  const sentence = sentences[index];
  const nearest = (explains: (earlier: Sentence) => boolean) => {
    for (let at = index - 1; at >= Math.max(0, index - LOOK_BACK); at--)
      if (sentences[at].day === sentence.day && explains(sentences[at]))
        return at;
    return -1;
  };
  if (
    has(sentence, "thirdPerson") &&
    !explainsItself(sentence) &&
    leansOnOthers(sentence)
  ) {
    // German "ihn" and English "they" may be things.
    const isSubject = (earlier: Sentence) =>
      namesSomeone(earlier) && earlier.text.startsWith(namesIn(earlier)[0]);
    const named =
      sentence.lang === "de" ||
      (!/\b(?:s?he|him|her|his)\b/i.test(sentence.text) &&
        sentence.lang === "en")
        ? -1
        : ([isSubject, namesSomeone].map(nearest).find((at) => at >= 0) ?? -1);
    return named < 0
      ? nearest(
          (earlier) => isSubstantial(earlier) && !has(earlier, "thirdPerson"),
        )
      : named;
  }
  return has(sentence, "pointer") || !sentence.words.length
    ? nearest(isSubstantial)
    : null;
}

/** A sentence after those that explain it. Null when it cannot be understood even so. */
export function withExplanation(
  sentences: Sentence[],
  index: number,
): Sentence[] | null {
  const chain = [sentences[index]];
  for (
    let at = explanationOf(sentences, index);
    at !== null;
    at = explanationOf(sentences, at)
  ) {
    if (at < 0 || chain.length === MOST_SENTENCES) return null;
    chain.unshift(sentences[at]);
  }
  return chain.some(isBroken) ||
    (chain.length > 1 && lengthInLetters(joined(chain)) > LONGEST_NOTE)
    ? null
    : chain;
}

export const joined = (sentences: Sentence[]) =>
  sentences
    .map(({ text, speakerId, lang }, at) => {
      const before = sentences[at - 1];
      if (!before) return text;
      if (before.speakerId !== speakerId || !/[.!?…。！？]$/.test(before.text))
        return SPEAKER_CHANGE + text;
      return isUnspaced(lang) ? text : ` ${text}`;
    })
    .join("");

/** The talk around a sentence, for the writer to read. */
export function passageAround(sentences: Sentence[], index: number) {
  const gather = (step: number, room: number) => {
    const found: Sentence[] = [];
    for (
      let at = index + step;
      sentences[at] && room > 0 && Math.abs(at - index) <= 8;
      at += step
    ) {
      if (!sentences[at].words.length && !has(sentences[at], "refusal"))
        continue;
      room -= lengthInLetters(sentences[at].text);
      if (room > -60) found.push(sentences[at]);
    }
    return found;
  };
  return [...gather(-1, 190).reverse(), sentences[index], ...gather(1, 50)];
}
