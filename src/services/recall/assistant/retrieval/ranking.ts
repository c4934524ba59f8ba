import { termsOf, withoutEndings } from "../../search";
import type { DaySpan } from "../dates/dates";
import type { Question } from "../question/question";

import type { Candidate } from "./candidates";

const DAY_MS = 86_400_000;

/** A line with how well it answers by itself. */
export interface MeasuredCandidate extends Candidate {
  /** The share of the question that it holds, by keyword. */
  shares: number[];
  titleShares: number[];
  cosine: number;
}

/** What each sign that a line answers the question counts for: fitted on five LoCoMo conversations, and rounded. */
const WEIGHTS = {
  words: 2.5,
  wordsNearby: 4.5,
  wordsOfPrompt: 1.5,
  meaning: 4.5,
  meaningBefore: 1.5,
  meaningAfter: 1,
  meaningOfPrompt: 1.5,
  record: 2,
  speaker: 3,
  mention: 0.5,
  day: 4.5,
  fullness: 1,
  detail: 1,
  asks: -1.2,
};
/** A number, or a name inside a sentence. */
const DETAIL = /\d|\p{Ll} \p{Lu}\p{Ll}/u;

type Signs = Record<keyof typeof WEIGHTS, number>;

export interface RankedCandidate {
  line: MeasuredCandidate;
  signs: Signs;
  score: number;
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const isQuestion = (line?: Candidate) => /[?？]\s*$/.test(line?.text ?? "");

/** Whether a line speaks of someone, and not merely to them, as "Thanks, Anna!" does. */
function speaksOf({ text, terms }: Candidate, name: string[]) {
  if (!` ${terms} `.includes(` ${name.join(" ")} `)) return false;
  const placed = termsOf(text);
  return placed.some(
    ({ start }, at) =>
      name.every((term, step) => placed[at + step]?.text === term) &&
      !/,\s*$/.test(text.slice(0, start)) &&
      !/^[,!，！]/.test(text.slice(placed[at + name.length - 1].end)),
  );
}

/** 1 on the days named. People speak of things for days afterward, and a little beforehand. */
export function nearnessInTime(dayKey: string, days: DaySpan | null) {
  if (!days) return 0;
  const [day, from, to] = [dayKey, days.from, days.to].map(
    (key) => Date.parse(key) / DAY_MS,
  );
  if (day > to) return 0.7 * 0.5 ** ((day - to) / 7);
  return day < from ? 0.5 ** (from - day) : 1;
}

/** Words and meaning count about as they do for the line itself. */
const fitOf = ({ shares, cosine }: MeasuredCandidate) =>
  0.6 * sum(shares) + 0.9 * cosine;

/** Gives a function that tells how well the rest of a line's record fits the question. */
export function recordFits(lines: MeasuredCandidate[]) {
  const bestTwo = new Map<string, MeasuredCandidate[]>();
  for (const line of [...lines].sort((a, b) => fitOf(b) - fitOf(a)))
    bestTwo.set(
      line.recordId,
      [...(bestTwo.get(line.recordId) ?? []), line].slice(0, 2),
    );
  return (line: MeasuredCandidate) => {
    const other = bestTwo.get(line.recordId)?.find((one) => one !== line);
    return Math.max(fitOf(line) / 2, other ? fitOf(other) : 0);
  };
}

export function signsOf(
  line: MeasuredCandidate,
  lines: Map<number, MeasuredCandidate>,
  question: Question,
  recordFit: number,
): Signs {
  const [before, after] = [line.before, line.after].map((seq) =>
    lines.get(seq!),
  );
  const around = [
    before,
    after,
    lines.get(before?.before as number),
    lines.get(after?.after as number),
  ];
  const prompt = isQuestion(before) ? before : undefined;
  return {
    words: sum(line.shares),
    // A keyword that the line lacks may have been said just before or after it.
    wordsNearby: sum(
      line.shares.map((own, at) =>
        Math.max(
          own,
          line.titleShares[at],
          ...around.map((other) => other?.shares[at] ?? 0),
        ),
      ),
    ),
    wordsOfPrompt: sum(prompt?.shares ?? []),
    meaning: line.cosine,
    meaningBefore: before?.cosine ?? line.cosine / 2,
    meaningAfter: after?.cosine ?? line.cosine / 2,
    meaningOfPrompt: prompt?.cosine ?? 0,
    record: recordFit,
    speaker: question.speakers.includes(line.speaker!)
      ? 1
      : question.isAboutMe && line.isMe
        ? 0.3
        : 0,
    mention: Number(question.names.some((name) => speaksOf(line, name))),
    day: nearnessInTime(line.dayKey, question.days),
    fullness: Math.log(Math.min(300, withoutEndings(line.terms).length + 20)),
    detail: Number(DETAIL.test(line.text)),
    asks: Number(isQuestion(line)),
  };
}

export const scoreOf = (signs: Signs) =>
  sum(
    Object.entries(WEIGHTS).map(
      ([sign, weight]) => signs[sign as keyof Signs] * weight,
    ),
  );
