import { NAME_OF_RECORD, type Quote, type QuotedLine } from "@/models";
import type { Reader, StoredQuotePart } from "@/services/database";
import { readNotes } from "@/services/summaries/notes";
import { joinSentences } from "@/services/text";

/** Where a quote's words are: its lines in their order, its note, or its record alone. */
export type QuotePlan = Partial<
  Omit<StoredQuotePart, "id" | "turnId" | "rank">
>[];

type Source = Pick<
  Quote,
  "recordId" | "title" | "placeLabel" | "type" | "dayKey" | "saidAt"
>;
type LineRow = Omit<QuotedLine, "isRough"> &
  Source &
  Pick<Quote, "startMs"> & { isRough: number | null };

/** SQL that sorts a `line` of `records` by when it was said. */
export const SAID_AT =
  "printf('%s %012d %012d', ifnull(line.sentAt, createdAt), line.startMs, line.seq)";

const LINES = `
  SELECT line.id AS segmentId, line.recordId, line.text, line.lang, translatedText, translatedLang,
    translationState = 'rough' AS isRough, nullif(speakers.label, '') AS speaker,
    iif(endMs > 0, startMs, NULL) AS startMs,
    ${NAME_OF_RECORD} AS title, placeLabel, records.type, ifnull(sentDay, dayKey) AS dayKey, ${SAID_AT} AS saidAt
  FROM json_each(?) given CROSS JOIN segments line ON line.id = given.value
  CROSS JOIN live_records records ON records.id = line.recordId
  LEFT JOIN speakers ON speakers.id = line.speakerId`;
const RECORDS = `
  SELECT records.id AS recordId, ${NAME_OF_RECORD} AS title, placeLabel, records.type, dayKey, createdAt || ' ~' AS saidAt
  FROM json_each(?) given CROSS JOIN live_records records ON records.id = given.value`;

function shownText(text: string, { excerpt, role }: QuotePlan[number]) {
  const [start, end] = excerpt ?? [0, text.length];
  const lead = start > 0 || role === "afterGap" ? "… " : "";
  return lead + text.slice(start, end).trim() + (end < text.length ? " …" : "");
}

/** A passage's lines, run together for as long as one person speaks. */
export function bySpeaker(lines: QuotedLine[]) {
  const runs: QuotedLine[][] = [];
  for (const line of lines)
    if (runs.at(-1)?.[0].speaker === line.speaker) runs.at(-1)!.push(line);
    else runs.push([line]);
  return runs.map((run) => ({
    speaker: run[0].speaker,
    text: joinSentences(run.map(({ text }) => text)),
    translatedText: run.some(({ translatedText }) => translatedText)
      ? joinSentences(
          run.map(({ text, translatedText }) => translatedText || text),
        )
      : null,
    isRough: run.some(({ isRough }) => isRough),
  }));
}

/** Each plan as the diary has it now, or null where its words are gone. */
export async function readQuotes(
  database: Reader,
  plans: QuotePlan[],
): Promise<(Quote | null)[]> {
  async function read<Row>(
    sql: string,
    column: "segmentId" | "recordId",
    keyOf: (row: Row) => string,
  ) {
    const ids = plans.flat().flatMap((part) => part[column] ?? []);
    const rows = ids.length
      ? await database.query<Row>(sql, [JSON.stringify(ids)])
      : [];
    return new Map<string | null | undefined, Row>(
      rows.map((row) => [keyOf(row), row]),
    );
  }
  const lineRows = await read<LineRow>(
    LINES,
    "segmentId",
    (row) => row.segmentId,
  );
  const noteIds = plans.flat().flatMap(({ noteId }) => noteId ?? []);
  const notes = noteIds.length
    ? await readNotes(
        database,
        "notes.id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(noteIds)],
      )
    : [];
  const recordRows = await read<Source>(
    RECORDS,
    "recordId",
    (row) => row.recordId,
  );

  return plans.map((plan) => {
    const lead = plan.find(({ role }) => !role || role === "later") ?? plan[0];
    const best = lineRows.get(lead.segmentId);
    const source = best ?? recordRows.get(lead.recordId);
    const note = notes.find(({ id }) => id === lead.noteId);
    if (!source || (lead.noteId && !note && !best)) return null;
    const lines = plan.flatMap((part): QuotedLine | [] => {
      const row = lineRows.get(part.segmentId);
      if (!row || part.role === "unshown") return [];
      const { segmentId, speaker, lang, translatedText, translatedLang } = row;
      return {
        segmentId,
        speaker,
        text: shownText(row.text, part),
        lang,
        translatedText,
        translatedLang,
        isRough: !!row.isRough,
      };
    });
    const runs = bySpeaker(lines);
    return {
      segmentId: best?.segmentId ?? null,
      recordId: source.recordId,
      text:
        runs.map(({ text }) => text).join("\n") || (note?.text ?? source.title),
      translatedText: runs.some((run) => run.translatedText)
        ? runs.map((run) => run.translatedText ?? run.text).join("\n")
        : null,
      lines,
      note: note
        ? {
            kind: note.kind,
            text: note.text,
            done: note.done,
            owner: note.owner,
            dueDay: note.dueDay,
          }
        : null,
      isLater: lead.role === "later",
      lang: best?.lang ?? "und",
      translatedLang: best?.translatedLang ?? null,
      speaker: best?.speaker ?? null,
      startMs: best?.startMs ?? null,
      title: source.title,
      placeLabel: source.placeLabel,
      type: source.type,
      dayKey: source.dayKey,
      saidAt: source.saidAt,
    };
  });
}

/** The plan, marked as going on with the quote before it, or without that mark. */
export const withLaterMark = (plan: QuotePlan, isLater: boolean): QuotePlan =>
  plan.map((part) =>
    !part.role || part.role === "later"
      ? { ...part, role: isLater ? "later" : null }
      : part,
  );

/** A note comes after its record's lines, which it may correct. */
export const inOrderOfTime = (quotes: Quote[]) =>
  [...quotes].sort((a, b) => (a.saidAt < b.saidAt ? -1 : 1));

/** Single lines as quotes, without those that are gone. */
export const quotesOf = async (database: Reader, segmentIds: string[]) =>
  (
    await readQuotes(
      database,
      segmentIds.map((segmentId) => [{ segmentId }]),
    )
  ).filter((quote) => quote !== null);
