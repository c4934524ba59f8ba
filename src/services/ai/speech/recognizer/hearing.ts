import { SAMPLE_RATE, UNKNOWN_LANGUAGE } from "@/constants";
import { msToSamples } from "@/utils";

import { bestCut, runsWithin } from "../runs";
import { estimateSentences } from "../sentences/estimate";
import { textOf, type Speech } from "../sentences/sentences";
import { syllablesIn } from "../sentences/syllables";
import { endsSentence, timedWords, type Word } from "../sentences/words";
import { extentOf, shifted, totalLength, type Span } from "../signal";

import type { Reading } from "./engine";
import {
  hasManyRounds,
  isHesitation,
  isStockPhrase,
  namesNoise,
  seemsCutShort,
  singleSpaced,
  withoutLoops,
  withoutRemarks,
} from "./guards";
import { SURE_CHANCE } from "./language-choice";
import { countedInParts, echoes } from "./repeats";
import { unwrittenSpans } from "./unwritten";

export interface Hearer {
  read(samples: Int16Array): Promise<Reading>;
  /** The runs come from the detector, so all of them must be written or marked. */
  isAccountable: boolean;
}

const LONGEST = msToSamples(20_700);
const WORTH_HALVING = msToSamples(2500);
/** How often a part of a part may be heard again. */
const MOST_DEPTH = 3;

/** When a reading is no more than a guess, and how much speech is then worth a mark. */
interface Standard {
  mostCost: number;
  worthMarking: number;
  isPassedOver?: boolean;
  /** The words around speech that lies inside a sentence. */
  within?: Word[];
}
const FIRST_HEARING = { mostCost: 1.1, worthMarking: msToSamples(500) };
/** What Whisper passed over is mostly a laugh, a cough or a voice in the background. */
const PASSED_OVER = {
  mostCost: 0.6,
  worthMarking: msToSamples(1400),
  isPassedOver: true,
};

const partOf = ({ samples, runs }: Speech, span: Span): Speech => ({
  samples: samples.subarray(span.start, span.end),
  runs: runsWithin(runs, span).map((run) => shifted(run, -span.start)),
});

const unclear = ({ runs }: Speech, { worthMarking }: Standard): Word[] =>
  totalLength(runs) < worthMarking
    ? []
    : [{ ...extentOf(runs), text: "", lang: UNKNOWN_LANGUAGE }];

/** Without times from the engine, each sentence counts as one word. */
const estimatedWords = (text: string, { runs }: Speech, lang: string) =>
  estimateSentences(text, runs).map((sentence) => ({ ...sentence, lang }));

const UNSPACED_LANGUAGES = ["zh", "ja"];
const spaced = (word: Word): Word =>
  !word.text || UNSPACED_LANGUAGES.includes(word.lang)
    ? word
    : { ...word, text: ` ${word.text.trimStart()}` };

/** The words in a window. Whatever loops, stops early or is passed over is heard again in parts. */
export async function hearWords(
  hearer: Hearer,
  speech: Speech,
  depth = 0,
  standard: Standard = FIRST_HEARING,
): Promise<Word[]> {
  const { samples, runs } = speech;
  if (!runs.length) return [];

  async function hearPart(
    span: Span,
    partDepth: number,
    itsStandard = standard,
  ) {
    const part = partOf(speech, span);
    const words = await hearWords(hearer, part, partDepth, itsStandard);
    return words.map((word, at) =>
      shifted(at ? word : spaced(word), span.start),
    );
  }
  async function inHalves(partDepth: number) {
    const quarter = samples.length >> 2;
    const cut = bestCut(samples, runs, { start: quarter, end: 3 * quarter });
    return [
      ...(await hearPart({ start: 0, end: cut }, partDepth)),
      ...(await hearPart({ start: cut, end: samples.length }, partDepth)),
    ];
  }
  if (samples.length > LONGEST) return inHalves(depth);

  const { text: result, lang, details, isGuess } = await hearer.read(samples);
  const spoken = withoutRemarks(result);
  const text = singleSpaced(spoken);
  const seconds = samples.length / SAMPLE_RATE;
  const kept = withoutLoops(text, seconds, details?.isCut);
  const failed = kept !== text || Boolean(details?.isCut);
  const mayHalve =
    samples.length >= WORTH_HALVING && depth < (details ? MOST_DEPTH : 1);

  if (!details || !hearer.isAccountable) {
    const first = estimatedWords(kept, speech, lang).map(spaced);
    if (!mayHalve || !(failed || seemsCutShort(kept, seconds))) return first;
    const again = await inHalves(depth + 1);
    const gain = syllablesIn(textOf(again)) / (failed ? 1 : 1.5);
    return gain > (failed ? 0 : syllablesIn(kept)) ? again : first;
  }

  if (!text && namesNoise(result)) return [];
  if (standard.isPassedOver && (isStockPhrase(text) || isHesitation(text)))
    return [];
  if (mayHalve && (failed || !text)) return inHalves(depth + 1);
  if (failed || !text) return unclear(speech, standard);

  const words = timedWords(spoken, details.times, lang);
  const { within } = standard;
  // Inside a sentence, the same words again mean only that their times were wrong.
  if (within && echoes(words, within)) return [];
  const intrudes =
    within?.every((word) => word.lang !== lang) &&
    details.languageChances[lang] < SURE_CHANCE;
  if (isGuess || intrudes || details.cost > standard.mostCost)
    return unclear(speech, standard);
  if (mayHalve && hasManyRounds(text))
    return countedInParts(words, await inHalves(depth + 1));

  for (const span of unwrittenSpans(speech, words)) {
    const at = words.filter(({ start }) => start < span.start).length;
    const isInside = at && words[at] && !endsSentence(words[at - 1].text);
    const found =
      depth < MOST_DEPTH
        ? await hearPart(span, depth + 1, {
            ...PASSED_OVER,
            within: isInside ? words : undefined,
          })
        : unclear({ samples, runs: runsWithin(runs, span) }, PASSED_OVER);
    if (found.length && words[at]) words[at] = spaced(words[at]);
    words.splice(at, 0, ...found);
  }
  return words;
}
