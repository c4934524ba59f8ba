import { i18n } from "@/localization";
import type { ChatTurn, Quote } from "@/models";
import type { Core } from "@/services/pipeline";
import {
  chatQuotesTable,
  chatTurnsTable,
  type Reader,
  type StoredTurn,
} from "@/services/database";

/** The lines as they are now, in the given order, without those that are gone. */
export const quotesOf = (database: Reader, segmentIds: string[]) =>
  database.query<Quote>(
    `SELECT line.id AS segmentId, line.recordId, line.text, line.lang, translatedText, translatedLang,
       nullif(speakers.label, '') AS speaker, iif(endMs > 0, startMs, NULL) AS startMs, title, records.type,
       ifnull(date(sentAt, 'localtime'), dayKey) AS dayKey
     FROM json_each(?) given CROSS JOIN segments line ON line.id = given.value
     CROSS JOIN live_records records ON records.id = line.recordId
     LEFT JOIN speakers ON speakers.id = line.speakerId`,
    [JSON.stringify(segmentIds)],
  );

/** A turn with its text. Only a question's or a written answer's is stored, so that a line's words are kept once. */
export function withQuotes(turn: StoredTurn, quotes: Quote[]): ChatTurn {
  if (turn.role === "user" || turn.basis === "written")
    return { ...turn, quotes };
  if (!quotes.length)
    return { ...turn, quotes, basis: "none", text: i18n.t("assistant.none") };
  const said = quotes.map(
    ({ speaker, text, translatedText, translatedLang }) => {
      const words =
        (translatedLang === i18n.language && translatedText) || text;
      return `${speaker ? `${speaker}: ` : ""}${words.replace(/\s+/g, " ")}`;
    },
  );
  return {
    ...turn,
    quotes,
    text:
      turn.basis === "closest" ? i18n.t("assistant.closest") : said.join("\n"),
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
    const links = await chatQuotesTable.select(
      database,
      "WHERE turnId IN (SELECT value FROM json_each(?)) ORDER BY rank",
      [JSON.stringify(turns.map(({ id }) => id))],
    );
    const quotes = await quotesOf(
      database,
      links.map(({ segmentId }) => segmentId),
    );
    const byId = new Map(quotes.map((quote) => [quote.segmentId, quote]));
    return turns.reverse().map((turn) =>
      withQuotes(
        turn,
        links.flatMap(
          (link) => (link.turnId === turn.id && byId.get(link.segmentId)) || [],
        ),
      ),
    );
  }

  return {
    latest,
    async save(question: StoredTurn, answer: StoredTurn, quotes: Quote[]) {
      await commit([
        chatTurnsTable.insert(question),
        chatTurnsTable.insert(answer),
        ...quotes.map(({ segmentId }, rank) =>
          chatQuotesTable.insert({
            id: system.newId(),
            turnId: answer.id,
            segmentId,
            rank,
          }),
        ),
      ]);
    },
    clear: () => erase([{ sql: "DELETE FROM chat_turns" }]),
  };
}
