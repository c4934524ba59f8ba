import { NOTE_KINDS } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import type {
  DraftLine,
  DraftNote,
  DraftSummary,
  Sentence,
  Summarizer,
  SummaryContext,
} from "@/services/ai/summarizer";
import { poolVectors } from "@/utils";

import { joined, passageAround } from "./choosing/explanation";
import { isMeeting, roomFor } from "./choosing/extent";
import { answerTo } from "./choosing/features";
import { oddsInMeeting } from "./choosing/in-meeting";
import { chooseOutcomes, type Choice } from "./choosing/outcomes";
import { byMeaning } from "./choosing/scorer";
import {
  isTakenBack,
  mayTakeBack,
  overlap,
  passageOf,
  saysTheSame,
} from "./choosing/standing";
import { KIND_FACTS } from "./note-kinds";
import { keyPhrases } from "./outline/key-phrases";
import { keyPoints, newsOfTalk } from "./outline/key-points";
import { mentionsIn } from "./outline/mentions";
import { bestFirst, overviewOf, ownWords, topicsOf } from "./outline/outline";
import { salienceOfAll, WORTH_TELLING_IN_SHORT } from "./outline/salience";
import {
  has,
  isQuestion,
  linesApart,
  saysLittle,
  sentencesOf,
} from "./sentences";
import { dueDayOf } from "./todos/due-day";
import { ownerOf } from "./todos/owner";
import { newsOfTasks } from "./todos/updates";

/** The writer reads a record of up to about three minutes whole. */
const WHOLE_TALK_LETTERS = 3000;

/** The best notes of each kind, with nothing said twice. */
export function distinctNotes(
  notes: DraftNote[],
  context: SummaryContext,
): DraftNote[] {
  const room = roomFor(context);
  return NOTE_KINDS.flatMap((kind) => {
    const kept: DraftNote[] = [];
    for (const note of notes
      .filter((one) => one.kind === kind)
      .sort((a, b) => b.score - a.score)) {
      const repeats = (other: DraftNote) =>
        (!note.dueDay || !other.dueDay || note.dueDay === other.dueDay) &&
        saysTheSame(passageOf(note), passageOf(other), isMeeting(context));
      // A short talk has only a few key points to begin with.
      const hasRoom =
        kind === "key_point" && context.letters <= WHOLE_TALK_LETTERS;
      if ((hasRoom || kept.length < room[kind]) && !kept.some(repeats))
        kept.push(note);
    }
    return kept;
  });
}

/** "Leave that with me." */
const takesItOn = (answer: Sentence) =>
  has(answer, "promise", "task") &&
  has(answer, "self") &&
  !has(answer, "refusal") &&
  answer.words.length <= (has(answer, "due") ? 2 : 1);

function outcomeNotes(
  sentences: Sentence[],
  choices: Choice[],
  context: SummaryContext,
): DraftNote[] {
  const notes = choices.map(({ kind, index, score, doer }): DraftNote => {
    const sentence = sentences[index];
    const note: DraftNote = {
      ...ownWords(sentences, index),
      kind,
      score,
      passage: passageAround(sentences, index),
    };
    const answer = answerTo(sentences, index);
    if (KIND_FACTS[kind].isTask) {
      note.owner = ownerOf(sentence, sentences, context, doer);
      note.dueDay = dueDayOf(sentence, sentence.day);
      if (answer && takesItOn(answer)) {
        note.owner = { segmentId: answer.segmentId };
        note.dueDay = dueDayOf(answer, answer.day) ?? note.dueDay;
        note.sources.push(answer);
      }
    } else if (
      note.text &&
      isQuestion(sentence) &&
      answer &&
      has(answer, "consent")
    ) {
      // A question is a decision only together with its answer.
      note.text = joined([{ ...sentence, text: note.text }, answer]);
      note.sources.push(answer);
    }
    return note;
  });

  // "Please book a test." — "I'll book it today." is one task, with the owner and day of the answer.
  return notes.filter((answer) => {
    const [said] = answer.sources;
    const asked = notes.find(
      ({ kind, sources: [other] }) =>
        kind === answer.kind &&
        other.at < said.at &&
        linesApart(other, said) <= 2 &&
        (has(said, "pointer") || !said.words.length) &&
        (said.words.length < 2 ||
          (other.speakerId !== said.speakerId &&
            said.words.length < 4 &&
            overlap(said.words, other.words) >= 0.5)),
    );
    if (!asked) return true;
    asked.owner = answer.owner ?? asked.owner;
    asked.dueDay = answer.dueDay ?? asked.dueDay;
    asked.sources = [...new Set([...asked.sources, said])];
    return false;
  });
}

/** Files each line under work or life. A line leans the way of its record, unless it is clearly about something else. */
async function fileLines(
  embeddings: Embeddings,
  lines: DraftLine[],
  context: SummaryContext,
) {
  const texts = [...new Set(lines.map((line) => passageOf(line).text))];
  const vectors = texts.length ? await embeddings.embed(texts) : null;
  const ofRecord =
    (vectors ? byMeaning("work", poolVectors(vectors)) : 0) +
    (isMeeting(context) ? 1.5 : -0.2);
  for (const line of lines) {
    const vector = vectors?.[texts.indexOf(passageOf(line).text)];
    line.sphere =
      ofRecord + (vector ? 0.6 * byMeaning("work", vector) : 0) > 0
        ? "work"
        : "life";
  }
}

export const createSummarizer = ({
  embeddings,
}: {
  embeddings: Embeddings;
}): Summarizer => ({
  async summarize(segments, context): Promise<DraftSummary> {
    const sentences = await sentencesOf(segments, context);
    const isShort = context.letters <= WHOLE_TALK_LETTERS;
    const meeting = isMeeting(context)
      ? await oddsInMeeting(sentences, context.lines)
      : null;
    const choices = await chooseOutcomes(
      embeddings,
      sentences,
      context,
      meeting,
    );
    const outcomes = distinctNotes(
      outcomeNotes(sentences, choices, context),
      context,
    );

    // What is a note already, or was taken back, is not told again as a fact.
    const takingBack = sentences.filter(mayTakeBack);
    const noted = new Set(
      outcomes.flatMap(({ sources: [said, ...others] }) => [
        said,
        ...others.filter(({ at }) => at > said.at),
      ]),
    );
    const isNews = sentences.map(
      (sentence, index) =>
        sentence.words.length > 0 &&
        !noted.has(sentence) &&
        !choices.some((choice) => choice.index === index) &&
        !(has(sentence, "retraction") && sentence.words.length < 4) &&
        !isTakenBack(sentences, index, takingBack),
    );
    const allSalience = salienceOfAll(sentences, meeting);
    const salience = allSalience.map((score, index) =>
      isNews[index] ? score : 0,
    );
    const points = keyPoints(sentences, salience, context);
    const telling = bestFirst(
      salience,
      isShort ? WORTH_TELLING_IN_SHORT : undefined,
    );
    // An overview of a few words would only repeat them.
    const overview = saysLittle(sentences)
      ? []
      : overviewOf(sentences, telling);
    const told = new Set(overview.flatMap(({ sources }) => sources));
    const untold = bestFirst(salience).filter(
      (index) => !told.has(sentences[index]),
    );
    const quotes = overviewOf(
      sentences,
      [...untold, ...telling].slice(0, 6),
      1,
    );

    const news = isShort ? newsOfTalk(sentences, salience, context) : [];

    const notes = [...outcomes, ...points];
    await fileLines(
      embeddings,
      [...notes, ...news, ...overview, ...quotes],
      context,
    );
    const mentions = await mentionsIn(embeddings, sentences, context);
    return {
      headline: keyPhrases(sentences),
      notes,
      lines: [
        ...overview.map((line) => ({ ...line, role: "overview" as const })),
        ...(isShort ? [] : topicsOf(sentences, salience)),
        ...quotes.map((line) => ({ ...line, role: "quote" as const })),
        ...mentions.map(({ name, sentence }) => ({
          role: "mention" as const,
          text: name,
          sources: [sentence],
          sphere: "life" as const,
        })),
        ...newsOfTasks(sentences),
      ],
      wholeTalk: isShort ? sentences.filter(({ text }) => text) : null,
      news,
    };
  },
});
