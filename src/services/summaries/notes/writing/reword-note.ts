import type { NoteKind } from "@/models";
import type {
  DraftNote,
  DraftSummary,
  Sentence,
  SummaryContext,
} from "@/services/ai/summarizer";
import {
  asPromptLine,
  contentWords,
  createSourceFinder,
  fold,
  hasForeignNumber,
  namesIn,
  namesMoney,
  shareAmong,
  type Passage,
} from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";
import { isForeign } from "@/utils";

import { KIND_FACTS } from "../note-kinds";
import { has } from "../sentences";
import { clausesOf } from "../tidy";
import { daysNamed, dueDayOf } from "../todos/due-day";
import { checkedOwner } from "../todos/owner";

import { asWritten, beginningsOf, quoted } from "./checked-text";
import { isFaithful, isTentative, tells, UNSAID, wordsOf } from "./faithful";
import { namePrompt, notePrompt } from "./prompts";
import { asSources, asTalk, labelOf, type Writing } from "./writing";

/** A note's sources lie this few sentences from each other. */
const NOTE_SPAN = 5;
const SECOND_TRY_TEMPERATURE = 0.8;
const LEAST_PART = 4;
const OWNER_AND_TASK = /^([^|]{1,30})\|([^|]+)$/;

/** A fact keeps its numbers, its days and half of its words. A task or a decision may be put more briefly, but keeps any sum of money. */
const keepsSubstance = (claim: Passage, said: Sentence, kind: NoteKind) =>
  KIND_FACTS[kind].isOutcome
    ? !(namesMoney(said) && hasForeignNumber(said, [claim]))
    : !hasForeignNumber(said, [claim]) &&
      tells(claim, said) &&
      daysNamed(said, said.day).every((day) =>
        daysNamed(claim, said.day).includes(day),
      );

/** The sentences that a note's rewording may draw on: those near it, apart from what other to-dos are made of. */
function sentencesFor(note: DraftNote, { wholeTalk, notes }: DraftSummary) {
  const [{ at: place }] = note.sources;
  const talk = wholeTalk ?? note.passage;
  const isOthers = ({ at }: Sentence) =>
    !note.sources.some((source) => source.at === at) &&
    notes.some(
      ({ kind, sources }) => KIND_FACTS[kind].isTask && sources[0].at === at,
    );
  return talk
    .slice(0, talk.findIndex(({ at }) => at === place) + NOTE_SPAN)
    .filter((sentence) => !isOthers(sentence));
}

/** Gives the sources of a rewording of the note, or null if they do not bear it out. */
function createCheck({ ai, draft, context, lang }: Writing, note: DraftNote) {
  const {
    kind,
    sources: [said],
  } = note;
  const near = sentencesFor(note, draft);
  const lines = quoted(asSources(near, context), lang);
  const place = near.findIndex(({ at }) => at === said.at);
  const findSources = createSourceFinder(ai.embeddings, lines);
  const leeway = {
    unsaid: draft.wholeTalk ? UNSAID.talk : UNSAID.meeting,
    settles: KIND_FACTS[kind].isOutcome,
  };
  return async (text: string, isFurther: boolean) => {
    const claim = { text, lang };
    const { fault, sources } = await findSources(claim, {
      people: context.people,
      within: draft.wholeTalk ? Infinity : NOTE_SPAN,
    });
    const words = contentWords(text, lang);
    // A further task must be in the sentence itself, or the model is listing the rest of the talk.
    const isAboutIt = isFurther
      ? shareAmong(words, new Set(said.words)) >= 0.4
      : said.words.length < 2 ||
        sources.includes(place) ||
        isForeign(said.lang, lang) ||
        note.sources.some((one) =>
          words.some((word) => one.words.includes(word)),
        );
    const cited = [...new Set([place, ...sources])].map((at) => lines[at]);
    const label = labelOf(said, context);
    const isMisgiven =
      KIND_FACTS[kind].isTask &&
      label.length > 2 &&
      text.includes(label) &&
      !has(said, "self");
    return !fault &&
      isAboutIt &&
      !isMisgiven &&
      isFaithful(claim, cited, leeway) &&
      (isFurther || keepsSubstance(claim, said, kind))
      ? sources.map((at) => near[at])
      : null;
  };
}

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
function ownersFor(
  { owner, sources: [said] }: DraftNote,
  talk: Sentence[],
  context: SummaryContext,
) {
  const line =
    owner &&
    "segmentId" in owner &&
    talk.find(({ segmentId }) => segmentId === owner.segmentId);
  const found =
    owner && "name" in owner ? owner.name : line && labelOf(line, context);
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

async function tryRewording(
  writing: Writing,
  note: DraftNote,
  temperature: number,
): Promise<DraftNote[]> {
  const { ai, draft, context, lang } = writing;
  const {
    kind,
    sources: [said],
  } = note;
  const { promptWord, isTask, isOutcome } = KIND_FACTS[kind];

  const talk = draft.wholeTalk ?? sentencesFor(note, draft);
  const asked = [asTalk(talk, context), asPromptLine(said.text), lang] as const;
  const isOwn = context.voices <= 1 && !isForeign(said.lang, lang);
  const reply = await ai.writer.write({
    ...(isOwn
      ? namePrompt(...asked)
      : notePrompt(...asked, { kind, owners: ownersFor(note, talk, context) })),
    temperature,
  });
  const rows = reply.text
    .trim()
    .split("\n")
    .map((row) => row.replace(`${promptWord}: `, ""));

  const check = createCheck(writing, note);
  const written: DraftNote[] = [];
  for (const row of reply.cutOff ? rows.slice(0, -1) : rows) {
    const [, owner = "", task = row] = OWNER_AND_TASK.exec(row) ?? [];
    const whole = asWritten(
      task.trim().replace(/^./, (letter) => letter.toUpperCase()),
      lang,
      talk,
    );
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
      if (details) written.push({ ...reworded, ...details });
      break;
    }
  }
  // "Book a test, and call if you feel dizzy" must not lose its second half.
  const told = { text: written.map(({ text }) => text).join(" "), lang };
  const losesPart = clausesOf(said.text, said.lang).some(
    (text) =>
      contentWords(text, said.lang).length >= LEAST_PART &&
      !tells(told, { ...said, text }),
  );
  if (isTask && draft.wholeTalk && losesPart) return [];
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
  if (!KIND_FACTS[kind].isOutcome || written.some(isClear)) return written;
  // A second try costs little, since the engine has read the prompt.
  const again = await tryRewording(writing, note, SECOND_TRY_TEMPERATURE);
  return again.length ? again : written;
}
