import type { DraftSummary } from "@/services/ai/summarizer";
import { asPromptLine, contentWords } from "@/services/ai/writer";

import { isMeeting } from "../choosing/extent";
import { isUnspaced } from "../cues/cues";

import { checkedAccount } from "./checked-account";
import { checkedTitle } from "./checked-title";
import { accountPrompt, readTitled, titlePrompt } from "./prompts";
import { tellerOf } from "./teller";
import { asSources, MOST_OVERVIEW_SENTENCES, type Writing } from "./writing";

const GROUP = "The group";
/** From the second time on. */
const GROUP_AGAIN = ["They then", "They also"];

/** With this margin, a meeting's decision or to-do stays even in the speaker's words. */
const SURE = 0.8;

/** A title without what earlier topics are named for, since the model names the whole meeting's subject each time. */
function newSubjects(
  title: string,
  earlier: DraftSummary["lines"],
  lang: string,
) {
  const names = earlier.flatMap(({ role, text }) =>
    role === "topic" ? text : [],
  );
  const named = new Set(contentWords(names.join(" "), lang));
  const subjects = title
    .split(/[,，、] ?/)
    .filter((subject) =>
      contentWords(subject, lang).some((word) => !named.has(word)),
    );
  if (subjects.length) return subjects.join(isUnspaced(lang) ? "、" : ", ");
  return names.includes(title) ? "" : title;
}

/** Names a topic, and tells in one sentence of the overview what was said in it. */
export async function writeTopic(
  { ai, draft, context, lang }: Writing,
  index: number,
) {
  const topic = draft.lines[index];
  const excerpt = topic.sources.slice(1);
  const lines = asSources(excerpt, context);
  const teller = tellerOf(excerpt, context, lang);
  // Shown who said what, a small model gives one person's words to another.
  const talk = [
    ...(teller.isNamed ? [`${teller.words}:`] : []),
    ...excerpt.map(({ text }) => text),
  ]
    .map(asPromptLine)
    .join(" ");
  const reply = await ai.writer.write(accountPrompt(talk, lang, teller));
  const { title, text } = readTitled(reply.text);

  const checked =
    !reply.cutOff &&
    checkedTitle(
      newSubjects(title, draft.lines.slice(0, index), lang),
      lang,
      lines,
    );
  if (checked) Object.assign(topic, { text: checked, written: true });

  // A reply that was cut off before its title may end in half a sentence.
  const account =
    title &&
    (await checkedAccount(
      ai.embeddings,
      { text, lang },
      lines,
      context.people,
    ));
  if (account)
    draft.lines.push({
      role: "overview",
      text: account.text,
      sources: account.sources.map((at) => excerpt[at]),
      sphere: draft.notes[0]?.sphere ?? topic.sphere,
      written: true,
    });
}

/** The accounts that make the overview: all of them, or some from the start to the end. */
function accountsOf({ draft }: Omit<Writing, "ai">) {
  const all = draft.lines.filter(
    ({ role, written }) => role === "overview" && written,
  );
  const step = (all.length - 1) / (MOST_OVERVIEW_SENTENCES - 1);
  return step <= 1
    ? all
    : Array.from(
        { length: MOST_OVERVIEW_SENTENCES },
        (_, at) => all[Math.round(at * step)],
      );
}

export async function writeLongHeadline(writing: Writing) {
  const { ai, draft, lang } = writing;
  const lines = accountsOf(writing).map(({ text }) => ({ text, lang }));
  if (!lines.length) return;
  const told = lines.map(({ text }) => text).join(" ");
  const reply = await ai.writer.write(titlePrompt("topic", told, lang));
  draft.headline =
    checkedTitle(readTitled(reply.text).title, lang, lines) ?? draft.headline;
}

/** The writer's overview and key points take the place of those in the speakers' words. */
export function outlineFromTopics(writing: Omit<Writing, "ai">) {
  const { draft, context } = writing;
  let repeats = 0;
  const accounts = accountsOf(writing).map((line, at, all) =>
    [line, all[at - 1]].every((one) => one?.text.startsWith(GROUP))
      ? {
          ...line,
          text: line.text.replace(
            GROUP,
            GROUP_AGAIN[repeats++ % GROUP_AGAIN.length],
          ),
        }
      : line,
  );
  if (!accounts.length) return;
  draft.lines = [
    ...draft.lines.filter(({ role }) => role !== "overview"),
    ...accounts,
  ];
  // What the writer could not make clear is seldom a note.
  draft.notes = draft.notes.filter(
    ({ kind, score, isMarked, isUnclear }) =>
      !isUnclear ||
      isMarked ||
      (kind !== "key_point" && (score >= SURE || !isMeeting(context))),
  );
}
