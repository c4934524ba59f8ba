import type { Embeddings } from "@/services/ai/embeddings";
import {
  contentWords,
  createSourceFinder,
  foreignFact,
  isInLanguage,
  shareAmong,
  weightOf,
  type SourceLine,
} from "@/services/ai/writer";
import { inReadersScript, splitSentences } from "@/services/text";
import { baseLanguage } from "@/utils";

const LONGEST_TITLE = 60;
const MOST_SOURCES = 6;

/** The words in which a summary reports a talk. Nobody needs to have said them. */
const REPORTING: Record<string, string> = {
  en: "team group meeting discussion discussed conversation talk focus covered including topics next steps plans update review task",
  es: "equipo reunión conversación habló trató temas",
  fr: "équipe réunion discussion discuté sujets",
  de: "Team Besprechung Gespräch besprochen besprach Themen",
  pt: "equipe reunião conversa discutiu temas",
  it: "gruppo riunione conversazione discusso temi",
  zh: "团队 会议 讨论",
  ja: "チーム 会議 議論 話し合い",
  ko: "회의 논의",
};

const reported = (lines: SourceLine[], lang: string) =>
  lines.map((line) => ({
    ...line,
    known: `${line.known ?? ""} ${REPORTING[baseLanguage(lang)] ?? ""}`,
  }));

/** The sentences of a written text that the lines bear out, each with the indices of its sources. */
export async function checkedSentences(
  embeddings: Embeddings,
  { text, cutOff, lang }: { text: string; cutOff: boolean; lang: string },
  lines: SourceLine[],
  people: string[],
) {
  const findSources = createSourceFinder(embeddings, reported(lines, lang));
  const sentences = splitSentences(inReadersScript(text, lang, lang)).map(
    (one) => one.trim(),
  );
  const checked: { text: string; sources: number[] }[] = [];
  let followsRefused = false;
  for (const sentence of cutOff ? sentences.slice(0, -1) : sentences) {
    const { sources, fault } = await findSources(
      { text: sentence, lang },
      { people, most: MOST_SOURCES },
    );
    const isOrphan: boolean =
      followsRefused && /^(?:He|She|They|It|This|That)\b/.test(sentence);
    followsRefused = Boolean(fault) || isOrphan;
    if (!followsRefused) checked.push({ text: sentence, sources });
  }
  return checked;
}

/** A written title, if it is short, about the lines, and names nothing that they lack. */
export function checkedTitle(
  title: string,
  lang: string,
  lines: SourceLine[],
): string | null {
  const text = inReadersScript(title, lang, lang);
  const known = reported(lines, lang);
  const words = new Set(
    known.flatMap((line) => contentWords(`${line.text} ${line.known}`, lang)),
  );
  const own = contentWords(text, lang);
  // German joins words, so that a title's may be found only in parts.
  const isAboutThem =
    shareAmong(own, words) > 0 ||
    own.some((word) =>
      [...words].some((part) => part.length > 3 && word.includes(part)),
    );
  return isAboutThem &&
    weightOf(text) <= LONGEST_TITLE &&
    isInLanguage(text, lang) &&
    !foreignFact({ text, lang }, known)
    ? text
    : null;
}
