import type { DraftNote } from "@/services/ai/summarizer";
import {
  asPromptLine,
  contentWords,
  createSourceFinder,
  shareAmong,
} from "@/services/ai/writer";
import { isForeign } from "@/utils";

import { KIND_FACTS } from "../note-kinds";
import { has } from "../sentences";
import { daysNamed, dueDayOf } from "../todos/due-day";
import { checkedOwner } from "../todos/owner";

import { asWritten, reported } from "./checked-text";
import { notePrompt } from "./prompts";
import { asSources, asTalk, isTold, type Writing } from "./writing";

/** A note's sources lie this few sentences from each other. */
const NOTE_SPAN = 5;
const OWNER_AND_TASK = /^([^|]{1,30})\|([^|]+)$/;
/** A reworded "decision" that settles nothing is only a point that was raised. */
const TENTATIVE =
  /\b(?:consider\w*|explor\w+|suggest\w*|propos\w+|discuss\w*|may|might|could|possib\w+|potential\w*|whether)\b/i;

/** "Ann will book it, and Joe will pay" is two tasks. */
function tasksIn(row: string): string[] {
  const parts = row
    .split(/, (?:and )?(?=[\p{L} -]{2,30} will )/u)
    .filter((part) => part.includes(" will "));
  return parts.length < 2
    ? [row]
    : parts.map(
        (part) =>
          `${part[0].toUpperCase()}${part.slice(1).replace(/\.$/, "")}.`,
      );
}

/** Who it is in "Kevin will check it". */
const leadingName = (text: string) =>
  /^(?!An? )(?:The )?(.{2,26}?) (?:will|should|must|is responsible) /.exec(
    text,
  )?.[1] ?? "";

export async function rewordNote(
  { ai, draft, context, lang }: Writing,
  index: number,
) {
  const note = draft.notes[index];
  const {
    kind,
    sources: [said],
  } = note;
  if (kind === "key_point" && draft.wholeTalk && isTold(said, draft, lang))
    return;
  // From "We'll change it", the writer would guess what was decided.
  if (kind === "decision" && said.words.length < 2) return;
  const talk = draft.wholeTalk ?? note.passage;
  const reply = await ai.writer.write(
    notePrompt(kind, asTalk(talk, context), asPromptLine(said.text), lang),
  );
  const rows = reply.text
    .trim()
    .split("\n")
    .map((row) => row.replace(`${KIND_FACTS[kind].promptWord}: `, ""))
    .flatMap((row) => (KIND_FACTS[kind].isTask ? tasksIn(row) : row));

  const place = talk.findIndex(({ at }) => at === said.at);
  const near = draft.wholeTalk ? talk.slice(0, place + NOTE_SPAN) : talk;
  const lines = reported(asSources(near, context), lang);
  const findSources = createSourceFinder(ai.embeddings, lines);
  const written: DraftNote[] = [];
  for (const row of reply.cutOff ? rows.slice(0, -1) : rows) {
    const [, owner = leadingName(row), task = row] =
      OWNER_AND_TASK.exec(row) ?? [];
    const text = asWritten(
      task.trim().replace(/^["“](.*?)["”]?(\.?)$/, "$1$2"),
      lang,
      lines,
    );
    const found = await findSources(
      { text, lang },
      {
        people: context.people,
        within: draft.wholeTalk ? Infinity : NOTE_SPAN,
      },
    );
    const sources = found.sources.map((at) => near[at]);
    const own = contentWords(row, lang);
    // A further task must be in the sentence itself, or the model is listing the rest of the talk.
    const isAboutIt = written.length
      ? shareAmong(contentWords(text, lang), new Set(said.words)) >= 0.4
      : said.words.length < 2 ||
        sources.some(({ at }) => at === said.at) ||
        isForeign(said.lang, lang) ||
        own.some((word) => said.words.includes(word));
    if (found.fault || !isAboutIt || text.includes("|")) continue;
    const rewritten = {
      ...note,
      text,
      written: true,
      sources: [...new Set([...note.sources, ...sources])],
    };
    if (
      kind === "decision" &&
      !has(said, "decided") &&
      TENTATIVE.test(text.replace(/\bMay\b/, ""))
    ) {
      // In a short talk the scorer is the surer of the two.
      if (draft.wholeTalk) continue;
      Object.assign(rewritten, { kind: "key_point", score: 0 });
    }
    if (KIND_FACTS[kind].isTask) {
      const isAnswered = note.sources.some(
        (source) => source.at > said.at && has(source, "promise"),
      );
      rewritten.owner = isAnswered
        ? note.owner
        : (checkedOwner(owner, text, said, talk, context) ??
          (rows.length > 1 ? null : note.owner));
      const named = dueDayOf({ text, lang }, said.day);
      const isSaid =
        named &&
        rewritten.sources.some((source) =>
          daysNamed(source, source.day).includes(named),
        );
      if (named && !isSaid) continue;
      rewritten.dueDay = written.length ? named : (note.dueDay ?? named);
    }
    written.push(rewritten);
  }
  if (!written.length) return;
  draft.notes[index] = written[0];
  draft.notes.push(...written.slice(1));
}
