import { describeProblem, i18n } from "@/localization";
import type { ChatTurn, Quote } from "@/models";
import type { Core } from "@/services/pipeline";
import {
  chatQuotesTable,
  chatTurnsTable,
  type StoredTurn,
} from "@/services/database";

import { bySpeaker, readQuotes, type QuotePlan } from "./quotes";
import { dayInWords } from "./wording";

// A line may have been deleted while the answer was written.
const ADD_PART = `
  INSERT INTO chat_quotes (segmentId, id, turnId, rank, role, excerpt, noteId, recordId)
  SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8 WHERE ?1 IS NULL OR EXISTS (SELECT 1 FROM segments WHERE id = ?1)`;

/** A quote on one row, in the interface language where a translation can be trusted. */
function inOneRow({ note, lines, text, translatedLang }: Quote) {
  const mayTranslate = translatedLang === i18n.language;
  const parts = note
    ? [{ speaker: note.owner, text: note.text }]
    : bySpeaker(lines).map((run) => ({
        speaker: run.speaker,
        text: (mayTranslate && !run.isRough && run.translatedText) || run.text,
      }));
  const said = parts.map((part) =>
    part.speaker ? `${part.speaker}: ${part.text}` : part.text,
  );
  const due = note?.dueDay
    ? ` (${dayInWords(note.dueDay, i18n.language)})`
    : "";
  return (said.join(" ") || text).replace(/\s+/g, " ") + due;
}

/** The best passage, and what was said of the matter afterward. */
function leadingText([best, ...others]: Quote[]) {
  const end = others.findIndex(({ isLater }) => !isLater);
  const later = others.slice(0, end < 0 ? undefined : end);
  return [
    inOneRow(best),
    ...later.map((quote) => `${i18n.t("assistant.later")}: ${inOneRow(quote)}`),
  ].join("\n");
}

/** A turn with its text. Only a question's or a written answer's is stored, so that a line's words are kept once. */
export function withQuotes(stored: StoredTurn, quotes: Quote[]): ChatTurn {
  const turn = {
    ...stored,
    quotes,
    remarks: stored.remarks.map(describeProblem),
  };
  if (turn.role === "user" || turn.basis === "written") return turn;
  if (turn.basis === "noTodos")
    return { ...turn, text: i18n.t("assistant.noTodos") };
  if (!quotes.length)
    return { ...turn, basis: "none", text: i18n.t("assistant.none") };
  if (turn.basis === "closest")
    return { ...turn, text: i18n.t("assistant.closest") };
  return {
    ...turn,
    text:
      turn.basis === "list"
        ? quotes.map(inOneRow).join("\n")
        : leadingText(quotes),
  };
}

export function createHistory({ database, commit, erase, system }: Core) {
  /** The last turns, oldest first. */
  async function latest(count: number): Promise<ChatTurn[]> {
    const turns = await chatTurnsTable.select(
      database,
      "ORDER BY rowid DESC LIMIT ?",
      [count],
    );
    const parts = await chatQuotesTable.select(
      database,
      "WHERE turnId IN (SELECT value FROM json_each(?)) ORDER BY turnId, rank, rowid",
      [JSON.stringify(turns.map(({ id }) => id))],
    );
    const plans: (typeof parts)[] = [];
    for (const part of parts) {
      const last = plans.at(-1);
      if (last?.[0].turnId === part.turnId && last[0].rank === part.rank)
        last.push(part);
      else plans.push([part]);
    }
    const quotes = await readQuotes(database, plans);
    return turns.reverse().map((turn) =>
      withQuotes(
        turn,
        quotes.flatMap(
          (quote, at) => (plans[at][0].turnId === turn.id && quote) || [],
        ),
      ),
    );
  }

  return {
    latest,
    save: (question: StoredTurn, answer: StoredTurn, plans: QuotePlan[]) =>
      commit([
        chatTurnsTable.insert(question),
        chatTurnsTable.insert(answer),
        ...plans.flatMap((plan, rank) =>
          plan.map(
            ({
              segmentId = null,
              noteId = null,
              recordId = null,
              role = null,
              excerpt,
            }) => ({
              sql: ADD_PART,
              params: [
                segmentId,
                system.newId(),
                answer.id,
                rank,
                role,
                excerpt ? JSON.stringify(excerpt) : null,
                noteId,
                recordId,
              ],
            }),
          ),
        ),
      ]),
    clear: () => erase([{ sql: "DELETE FROM chat_turns" }]),
  };
}
