import type { Embeddings } from "@/services/ai/embeddings";
import {
  contentWords,
  createSourceFinder,
  foreignFact,
  shareAmong,
  type SourceLine,
} from "@/services/ai/writer";
import { inReadersScript, splitSentences } from "@/services/text";

import { isFaithful } from "./faithful";
import { reported } from "./reporting-words";

const MOST_SOURCES = 6;
const CURRENCY_SIGNS = "$€£";
const REASON =
  /^(.+?)(?:,? (?:because|due to|in order to|to (?:address|ensure|avoid|improve)|porque|debido a|parce que|en raison d|weil|aufgrund|devido a|perché|a causa d)|, (?:as|since|leading to|allowing|resulting|ensuring|indicating|suggesting|highlighting))\b(.+)$/;
const LABEL = /^\s*(?:Diary(?: Entry)?|Text|Summary|Fact): (.)/i;
const ADDED_TIME =
  / for the (first time)|In the (morning|afternoon|evening), (.)/g;
/** A sentence about the notes, not about the talk. */
const ABOUT_ITSELF = /^The (?:topic|fact|text|recording) (?:is|was)/;
const LATER_CLAUSE =
  /(?<=^[^,:]{30,}), (?=and |as |because |while |with |\w+ing |y |et |und |e )/g;
const REASON_SPAN = 2;
const POINTS_BACK = /^(?:He|She|They|It|This|That)\b/;

/** A reply in the reader's script, without a label, and without the dollar signs and times that a small model adds. */
export function asWritten(
  text: string,
  lang: string,
  lines: SourceLine[],
): string {
  const said = lines.map((line) => line.text.toLowerCase()).join(" ");
  const namesNoCurrency = [...CURRENCY_SIGNS].every((sign) =>
    foreignFact({ text: sign, lang }, lines),
  );
  const plain = text
    .replace(LABEL, (_, first: string) => first.toUpperCase())
    .replace(new RegExp(`[${CURRENCY_SIGNS}]`, "g"), (sign) =>
      namesNoCurrency ? "" : sign,
    )
    .replace(
      ADDED_TIME,
      (whole, first?: string, daytime?: string, next = "") =>
        said.includes((first ?? daytime)!)
          ? whole
          : (next as string).toUpperCase(),
    );
  return inReadersScript(plain, lang, lang);
}

/** A sentence, and then its first clause: a small model often ends with a clause of its own. */
export const beginningsOf = (text: string) => [
  text,
  ...[...text.matchAll(LATER_CLAUSE)]
    .map(({ index }) => `${text.slice(0, index)}.`)
    .reverse(),
];

interface Limits {
  people?: string[];
  /** The share of a sentence's words that nobody need have said. */
  unsaid: number;
  /** How many lines a sentence may rest on. */
  most?: number;
}

/** The sentences of a written text that the lines bear out, each with the indices of its sources. */
export async function checkedSentences(
  embeddings: Embeddings,
  { text, cutOff, lang }: { text: string; cutOff: boolean; lang: string },
  lines: SourceLine[],
  { people, unsaid, most = MOST_SOURCES }: Limits,
) {
  const known = reported(lines, lang);
  const findSources = createSourceFinder(embeddings, known);
  async function check(sentence: string) {
    const claim = { text: sentence, lang };
    const { sources, fault } = await findSources(claim, { people, most });
    const cited = sources.map((at) => known[at]);
    return {
      text: sentence,
      sources,
      fault:
        Boolean(fault) || !isFaithful(claim, cited, { unsaid, settles: false }),
    };
  }

  /** A small model makes up why things happened. A reason stays only if it was said beside its fact. */
  async function checkWithReason(sentence: string) {
    const [, fact, reason] = REASON.exec(sentence) ?? [];
    const alone =
      fact && contentWords(fact, lang).length >= 3 && (await check(`${fact}.`));
    if (!alone || alone.fault) return check(sentence);
    const beside = lines.filter(
      (_, at) => Math.abs(at - alone.sources[0]) <= REASON_SPAN,
    );
    const said = new Set(
      beside.flatMap((line) => contentWords(line.text, lang)),
    );
    const whole =
      shareAmong(contentWords(reason, lang), said) >= 0.5 &&
      (await check(sentence));
    return whole && !whole.fault ? whole : alone;
  }

  const sentences = splitSentences(asWritten(text, lang, lines));
  const checked: { text: string; sources: number[] }[] = [];
  let followsRefused = false;
  for (const sentence of cutOff ? sentences.slice(0, -1) : sentences) {
    let result = await checkWithReason(sentence.trim());
    for (const beginning of beginningsOf(sentence).slice(1))
      if (result.fault) result = await check(beginning);
    const { fault, ...found } = result;
    followsRefused = fault || (followsRefused && POINTS_BACK.test(sentence));
    const saysSomething =
      contentWords(sentence, lang).length >= 2 && !ABOUT_ITSELF.test(sentence);
    if (!followsRefused && saysSomething) checked.push(found);
  }
  return checked;
}
