import type { DraftNote, Sentence } from "@/services/ai/summarizer";
import { asPromptLine, fold, namesIn } from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";
import { isForeign } from "@/utils";

import { capitalized } from "../capitalized";
import { leansOnOthers } from "../choosing/explanation";
import { KIND_FACTS } from "../note-kinds";
import { has, isQuestion } from "../sentences";
import { daysNamed, dueDayOf } from "../todos/due-day";
import { checkedOwner } from "../todos/owner";

import { createCheck, losesPart, sentencesFor } from "./check-note";
import { asWritten, beginningsOf } from "./checked-text";
import { isTentative, wordsOf } from "./faithful";
import { namePrompt, notePrompt, statementPrompt } from "./prompts";
import { asTalk, attributed, ownerName, type Writing } from "./writing";

const SECOND_TRY_TEMPERATURE = 0.8;
const OWNER_AND_TASK = /^([^|]{1,30})\|([^|]+)$/;

/** A reworded task's owner and day. Null if it names a day that was not said. */
function taskDetails(
  { draft, context, lang }: Writing,
  task: DraftNote,
  row: { owner: string; isFurther: boolean; isAlone: boolean },
): Pick<DraftNote, "owner" | "dueDay"> | null {
  const { text, sources } = task;
  const [said] = sources;
  const named = dueDayOf({ text, lang }, said.day);
  if (named && !sources.some((one) => daysNamed(one, one.day).includes(named)))
    return null;
  const talk = draft.wholeTalk ?? task.passage;
  return {
    owner:
      row.isAlone && task.owner
        ? task.owner
        : checkedOwner(row.owner, text, said, talk, context),
    dueDay: row.isFurther ? named : (task.dueDay ?? named),
  };
}

/** Who may own a task: whoever the rules found, and anyone whom its sentence names. */
function ownersFor(note: DraftNote, writing: Writing) {
  const { context } = writing;
  const [said] = note.sources;
  const found = ownerName(note, writing);
  const labels = Object.values(context.labels).filter((label) =>
    fold(said.text).includes(fold(label)),
  );
  const named = [
    ...labels,
    ...namesIn(said).filter(
      (name) => !labels.some((label) => label.includes(name)),
    ),
  ];
  return found && !labels.length
    ? [found]
    : [...new Set([found || "Someone", ...named])];
}

function promptFor(note: DraftNote, talk: Sentence[], writing: Writing) {
  const { draft, context, lang } = writing;
  const {
    kind,
    text,
    sources: [said],
  } = note;
  const { isTask, isOutcome } = KIND_FACTS[kind];
  const asked = [asTalk(talk, context), asPromptLine(said.text), lang] as const;
  if (
    context.voices <= 1 &&
    !isForeign(said.lang, lang) &&
    (isOutcome || draft.wholeTalk)
  )
    return namePrompt(...asked);
  return draft.wholeTalk || isTask
    ? notePrompt(...asked, { kind, owners: ownersFor(note, writing) })
    : statementPrompt(asPromptLine(text || said.text), lang);
}

async function tryRewording(
  writing: Writing,
  note: DraftNote,
  temperature: number,
): Promise<DraftNote[]> {
  const { ai, draft, lang } = writing;
  const {
    kind,
    sources: [said],
  } = note;
  const { promptWord, isTask, isOutcome } = KIND_FACTS[kind];

  const talk = draft.wholeTalk ?? sentencesFor(note, draft);
  const reply = await ai.writer.write({
    ...promptFor(note, talk, writing),
    temperature,
  });
  const rows = reply.text
    .trim()
    .split("\n")
    .map((row) => row.replace(`${promptWord}: `, ""));

  const check = createCheck(writing, note);
  const written: DraftNote[] = [];
  const owners = new Set<string>();
  for (const row of reply.cutOff ? rows.slice(0, -1) : rows) {
    const [, owner = "", task = row] = OWNER_AND_TASK.exec(row) ?? [];
    const whole = asWritten(capitalized(task.trim()), lang, talk);
    if (whole.includes("|")) continue;
    const isFurther = written.length > 0;
    for (const text of isOutcome ? [whole] : beginningsOf(whole)) {
      const found = await check(text, isFurther);
      if (!found) continue;
      const sources = [...new Set([...note.sources, ...found])];
      const reworded = { ...note, text, written: true, sources };
      const details = isTask
        ? taskDetails(writing, reworded, {
            owner,
            isFurther,
            isAlone: rows.length === 1,
          })
        : {};
      // Where one sentence gives tasks to several people, the model hands a task of nobody's to one of them.
      const isTaken = owners.has(owner) && owners.size > 1;
      owners.add(owner);
      if (details)
        written.push({
          ...reworded,
          ...details,
          ...(isTaken && { owner: null }),
        });
      break;
    }
  }
  if (isTask && draft.wholeTalk && losesPart(said, written, lang)) return [];
  const isUnsettled = ({ text }: DraftNote) =>
    kind === "decision" && !has(said, "decided") && isTentative({ text, lang });
  // A "decision" that the writer finds unsettled is only a point that was raised. In a short talk the scorer is the surer of the two.
  return written.flatMap((one) =>
    !isUnsettled(one)
      ? one
      : draft.wholeTalk
        ? []
        : { ...one, kind: "key_point" as const, score: 0 },
  );
}

/** The note in the writer's words, as several if it hands out several tasks, or none if the replies fail the checks. */
export async function rewordNote(writing: Writing, note: DraftNote) {
  const { kind, sources } = note;
  // From a meeting's "We'll change it", the writer would guess what was decided.
  if (
    kind === "decision" &&
    sources[0].words.length < 2 &&
    !writing.draft.wholeTalk
  )
    return [];
  const written = await tryRewording(writing, note, 0);
  const isClear = ({ text }: DraftNote) =>
    wordsOf({ text, lang: writing.lang }).filter(
      (word) => !weekdaysIn({ text: word, lang: writing.lang }).length,
    ).length > 1;
  if (!writing.draft.wholeTalk && !KIND_FACTS[kind].isTask)
    return written
      .filter(
        (one) =>
          isClear(one) &&
          !isQuestion({ ...sources[0], text: one.text }) &&
          !leansOnOthers({ text: one.text, lang: writing.lang }),
      )
      .map((one) => attributed(one, writing.context));
  if (!KIND_FACTS[kind].isOutcome || written.some(isClear)) return written;
  // A second try costs little, since the engine has read the prompt.
  const again = await tryRewording(writing, note, SECOND_TRY_TEMPERATURE);
  return again.length ? again : written;
}
