import type {
  DraftNote,
  Sentence,
  SummaryContext,
} from "@/services/ai/summarizer";

import { KIND_FACTS } from "../note-kinds";
import { ownWords } from "../outline/outline";
import { has, isQuestion, linesApart } from "../sentences";
import { dueDayOf } from "../todos/due-day";
import { ownerOf } from "../todos/owner";

import { joined, passageAround } from "./explanation";
import { answerTo } from "./features";
import type { Choice } from "./outcomes";
import { overlap } from "./standing";

/** "Leave that with me." */
const takesItOn = (answer: Sentence) =>
  has(answer, "promise", "task") &&
  has(answer, "self") &&
  !has(answer, "refusal") &&
  answer.words.length <= (has(answer, "due") ? 2 : 1);

/** The chosen sentences as notes in the speakers' words, each task with its owner and day. */
export function outcomeNotes(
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
      if (answer && answer === sentences[index + 1] && takesItOn(answer)) {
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
