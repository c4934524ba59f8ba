import type { DraftNote, Sentence } from "@/services/ai/summarizer";
import {
  contentWords,
  hasForeignNumber,
  hasNumber,
  namesIn,
} from "@/services/ai/writer";
import { splitSentences } from "@/services/text";

import { joined, leansOnOthers } from "../choosing/explanation";
import { KEY_POINT } from "../outline/salience";
import { has } from "../sentences";

import { checkedSentences } from "./checked-text";
import { checkedTitle } from "./checked-title";
import { tells, UNSAID } from "./faithful";
import { diaryPrompt, readTitled, titlePrompt } from "./prompts";
import {
  asSources,
  asTalk,
  attributed,
  MOST_OVERVIEW_SENTENCES,
  type Writing,
} from "./writing";

/** A written sentence takes the place of one of whose words it has this share. */
const RETOLD = 0.8;

export async function writeHeadline({ ai, draft, context, lang }: Writing) {
  const talk = draft.wholeTalk!;
  const reply = await ai.writer.write(
    titlePrompt(
      context.voices > 1 ? "note" : "diary",
      asTalk(talk, context),
      lang,
    ),
  );
  const { title } = readTitled(
    reply.cutOff ? reply.text.replace(/[,，、][^,，、]*$/, "") : reply.text,
  );
  const checked = checkedTitle(title, lang, asSources(talk, context));
  if (checked) Object.assign(draft, { headline: checked, isTitled: true });
}

/** Whether a text has a word of another sentence that its own lacks, other than a name. */
function takesFrom(text: string, other: Sentence, own: Sentence) {
  const names = contentWords(namesIn(other).join(" "), other.lang);
  return contentWords(text, own.lang).some(
    (word) =>
      other.words.includes(word) &&
      !own.words.includes(word) &&
      !names.includes(word),
  );
}

/** The writer goes over one person's news as a whole, which reads better than a sentence at a time. */
export async function retellMemo({ ai, draft, context, lang }: Writing) {
  const said = draft.news.map(({ sources }) => sources[0]);
  const reply = await ai.writer.write(diaryPrompt(asTalk(said, context), lang));
  const written = await checkedSentences(
    ai.embeddings,
    { ...reply, lang },
    asSources(said, context),
    { people: context.people, unsaid: UNSAID.talk, most: 2 },
  );
  const joinedIn = new Set<number>();
  const lines = draft.news.map((line, index) => {
    const own = written.filter(({ sources }) => sources[0] === index);
    const text = joined(
      own.map(({ text }) => ({ ...said[index], text, lang })),
    );
    const isRetold = (at: number) =>
      tells({ text, lang }, said[at], RETOLD) &&
      !hasForeignNumber(said[at], [{ text, lang }]);
    const others = [...new Set(own.flatMap(({ sources }) => sources.slice(1)))];
    // It may join two sentences whole, but may take a word only from one that explains it.
    const borrows = others.some(
      (at) =>
        !isRetold(at) &&
        !line.sources.some((source) => source.at === said[at].at) &&
        takesFrom(text, said[at], said[index]),
    );
    if (!own.length || !isRetold(index) || borrows) return line;
    for (const at of others.filter(isRetold)) joinedIn.add(at);
    const sources = [...line.sources, ...others.map((at) => said[at])];
    return { ...line, text, sources, written: true };
  });
  draft.news = lines.filter(({ written }, at) => written || !joinedIn.has(at));
}

/** The earlier lines without which a line's "he" or "that" is unclear. */
function explaining(line: DraftNote, lines: DraftNote[]): DraftNote[] {
  const [said, ...others] = line.sources;
  if (line.written && !leansOnOthers({ text: line.text, lang: said.lang }))
    return [];
  return lines.filter(
    ({ sources }) =>
      sources[0].at < said.at &&
      others.some(({ at }) =>
        sources.some((one) => one.at === at && at >= sources[0].at),
      ),
  );
}

const isDetailed = (said: Sentence) => hasNumber(said) || has(said, "due");

/** The most telling of the news becomes the overview, and the rest key points. */
export function outlineFromNews({ draft, context }: Omit<Writing, "ai">) {
  if (!draft.news.some(({ written }) => written)) return;
  const all = draft.news.filter(({ text }) => text);
  // A written "it" whose explanation is not among the news would hang in the air.
  const news = all.filter(
    (line) =>
      !line.written ||
      line.sources.length === 1 ||
      !leansOnOthers({ text: line.text, lang: line.sources[0].lang }) ||
      explaining(line, all).length,
  );
  const needs = new Map(news.map((line) => [line, explaining(line, news)]));
  // A line in the speaker's words begins with what explains it, which is not to be told twice.
  const alone = (line: DraftNote) =>
    attributed(
      needs.get(line)!.length && !line.written
        ? { ...line, text: line.sources[0].text }
        : line,
      context,
    );
  // A memo's first sentence sets the scene.
  const worth = (line: DraftNote) =>
    line === news[0] && context.voices <= 1 ? Infinity : line.score;

  let overview: DraftNote[] = [];
  const points: DraftNote[] = [];
  for (const line of [...news].sort((a, b) => worth(b) - worth(a))) {
    const more = news.filter((one) =>
      [...overview, ...needs.get(line)!, line].includes(one),
    );
    const sentences = more.flatMap((one) => splitSentences(alone(one).text));
    if (sentences.length <= MOST_OVERVIEW_SENTENCES || !overview.length)
      overview = more;
    else points.push(line);
  }
  const pointOf = (line: DraftNote): DraftNote => {
    const chain = [...needs.get(line)!, line].map(alone);
    const text = joined(
      chain.map(({ text, sources }) => ({ ...sources[0], text })),
    );
    return {
      ...line,
      text,
      sources: [...line.sources, ...chain.flatMap(({ sources }) => sources)],
    };
  };
  draft.lines = [
    ...draft.lines.filter(({ role }) => role !== "overview"),
    ...overview.map(alone).map(({ text, sources, sphere, written }) => ({
      role: "overview" as const,
      ...{ text, sources, sphere, written },
    })),
  ];
  draft.notes = [
    ...draft.notes.filter((note) => note.kind !== "key_point" || note.isMarked),
    ...points
      .filter(
        (line) =>
          !overview.includes(line) &&
          (line.score >= KEY_POINT ||
            context.voices <= 1 ||
            isDetailed(line.sources[0])),
      )
      // A sentence of the overview is told again only to explain a number or a day.
      .filter(
        (line) =>
          isDetailed(line.sources[0]) ||
          !needs.get(line)!.some((one) => overview.includes(one)),
      )
      .map(pointOf),
  ];
}
