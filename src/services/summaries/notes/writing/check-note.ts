import type { NoteKind } from "@/models";
import type {
  DraftNote,
  DraftSummary,
  Sentence,
} from "@/services/ai/summarizer";
import {
  contentWords,
  createSourceFinder,
  hasForeignNumber,
  namesMoney,
  shareAmong,
  type Passage,
} from "@/services/ai/writer";
import { isForeign } from "@/utils";

import { cuesIn } from "../cues/cues";
import { KIND_FACTS } from "../note-kinds";
import { has } from "../sentences";
import { clausesOf } from "../tidy";
import { daysNamed } from "../todos/due-day";

import { isFaithful, tells, UNSAID } from "./faithful";
import { quoted } from "./reporting-words";
import { asSources, labelOf, type Writing } from "./writing";

/** A note's sources lie this few sentences from each other. */
const NOTE_SPAN = 5;
/** A clause of so many words is a part of its task, and one that promises something is so sooner. */
const WORDS_OF_A_PART = { plain: 4, promising: 3 };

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
export function sentencesFor(
  note: DraftNote,
  { wholeTalk, notes }: DraftSummary,
) {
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
export function createCheck(
  { ai, draft, context, lang }: Writing,
  note: DraftNote,
) {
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
    // "Conducted a survey" is nothing to do.
    const isDone =
      KIND_FACTS[kind].isTask &&
      cuesIn(`I ${text}`, lang)("past") &&
      !has(said, "past");
    const isMisgiven =
      KIND_FACTS[kind].isTask &&
      label.length > 2 &&
      text.includes(label) &&
      !has(said, "self");
    return !fault &&
      isAboutIt &&
      !isDone &&
      !isMisgiven &&
      isFaithful(claim, cited, leeway) &&
      (isFurther || keepsSubstance(claim, said, kind))
      ? sources.map((at) => near[at])
      : null;
  };
}

/** "Book a test, and call if you feel dizzy" must not lose its second half. */
export function losesPart(said: Sentence, written: DraftNote[], lang: string) {
  const told = { text: written.map(({ text }) => text).join(" "), lang };
  return clausesOf(said.text, said.lang).some((text) => {
    const least =
      WORDS_OF_A_PART[
        cuesIn(text, said.lang)("promise") ? "promising" : "plain"
      ];
    return (
      contentWords(text, said.lang).length >= least &&
      !tells(told, { ...said, text })
    );
  });
}
