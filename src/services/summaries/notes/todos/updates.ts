import { NAME_OF_RECORD } from "@/models";
import type { DraftSummary, Sentence } from "@/services/ai/summarizer";
import { contentWords, isNegated, type Passage } from "@/services/ai/writer";
import type { Reader } from "@/services/database";

import { namesDiffer, overlap } from "../choosing/standing";
import { has, isQuestion } from "../sentences";

import { daysNamed } from "./due-day";

const MOST_NEWS = 30;
const MOST_READ = 1500;
const SAME_TASK = 0.5;

/** What a later record says of an open to-do. The user decides whether it counts. */
export interface TodoUpdate {
  /** The new day, or null when it is done. */
  movedTo: string | null;
  text: string;
  recordId: string;
  recordTitle: string;
  segmentId: string;
}

interface OpenTodo extends Passage {
  id: string;
  dueDay: string | null;
  saidAt: string;
  answeredUpdate: string | null;
}

type News = Omit<TodoUpdate, "movedTo"> &
  Passage & { role: "done" | "moved"; day: string; saidAt: string };

/** The sentences that say that something was done, or moved to another day. */
export const newsOfTasks = (sentences: Sentence[]): DraftSummary["lines"] =>
  sentences
    .flatMap((sentence) => {
      const { text, words, day } = sentence;
      if (words.length < 2 || isQuestion(sentence)) return [];
      const isMoved =
        has(sentence, "reversal") && daysNamed(sentence, day).length;
      const isDone =
        has(sentence, "past") &&
        !isNegated(text) &&
        !has(sentence, "promise", "task", "duty");
      if (!isMoved && !isDone) return [];
      return {
        role: isMoved ? ("moved" as const) : ("done" as const),
        text,
        sources: [sentence],
        sphere: "life" as const,
      };
    })
    .slice(-MOST_NEWS);

function updateOf(
  todo: OpenTodo,
  words: string[],
  news: News & { words: string[] },
): TodoUpdate | null {
  const shared = news.words.filter((word) => words.includes(word)).length;
  if (!shared || news.saidAt <= todo.saidAt) return null;
  const { text, recordId, recordTitle, segmentId, role } = news;
  const days = role === "moved" ? daysNamed(news, news.day) : [];
  const isAboutIt =
    (shared >= Math.min(2, words.length) &&
      overlap(words, news.words) >= SAME_TASK) ||
    (days.length > 1 && days.includes(todo.dueDay ?? ""));
  const movedTo = days.findLast((day) => day !== todo.dueDay) ?? null;
  if (!isAboutIt || namesDiffer(todo, news) || (role === "moved" && !movedTo))
    return null;
  return { movedTo, text, recordId, recordTitle, segmentId };
}

/** The latest news of each open to-do, by its id, unless the user has answered it. */
export async function findUpdates(
  database: Reader,
  readerLang: string,
): Promise<Record<string, TodoUpdate | undefined>> {
  const updates: Record<string, TodoUpdate> = {};
  const todos = await database.query<OpenTodo>(
    `SELECT notes.id, notes.text, ifnull(movedTo, dueDay) AS dueDay, answeredUpdate, ifnull(sentAt, createdAt) AS saidAt,
       iif(origin = 'chosen', coalesce(translatedLang, lang, ?1), ?1) AS lang
     FROM notes JOIN live_records records ON records.id = notes.recordId LEFT JOIN segments ON segments.id = segmentId
     WHERE kind = 'todo' AND done = 0 AND notes.text != '' ORDER BY saidAt DESC LIMIT ${MOST_READ}`,
    [readerLang],
  );
  if (!todos.length) return updates;
  const rows = await database.query<News>(
    `SELECT role, summary_lines.text, ifnull(translatedLang, lang) AS lang, segmentId, records.id AS recordId,
       ${NAME_OF_RECORD} AS recordTitle, ifnull(sentDay, dayKey) AS day, ifnull(sentAt, createdAt) AS saidAt
     FROM summary_lines JOIN live_records records ON records.id = summary_lines.recordId JOIN segments ON segments.id = segmentId
     WHERE role IN ('done', 'moved') AND ifnull(sentAt, createdAt) > ? ORDER BY saidAt DESC LIMIT ${MOST_READ}`,
    [todos.at(-1)!.saidAt],
  );
  const byWord = new Map<string, (News & { words: string[] })[]>();
  for (const row of rows) {
    const news = {
      ...row,
      words: [...new Set(contentWords(row.text, row.lang))],
    };
    for (const word of news.words)
      byWord.set(word, [...(byWord.get(word) ?? []), news]);
  }
  for (const todo of rows.length ? todos : []) {
    const words = [...new Set(contentWords(todo.text, todo.lang))];
    const [latest] = [
      ...new Set(words.flatMap((word) => byWord.get(word) ?? [])),
    ]
      .sort((a, b) => b.saidAt.localeCompare(a.saidAt))
      .flatMap((news) => updateOf(todo, words, news) ?? []);
    if (latest && latest.segmentId !== todo.answeredUpdate)
      updates[todo.id] = latest;
  }
  return updates;
}
