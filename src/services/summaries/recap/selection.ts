import type { NoteKind, WorkOrLife } from "@/models";
import type { Reader, RecapSentence } from "@/services/database";

const MOST_SAID = 5;
const MOST_OF_A_SPHERE = 8;

interface Offer {
  recordId: string;
  segmentId: string;
  /** Null for a highlight. */
  kind: NoteKind | null;
  text: string;
  sphere: WorkOrLife;
  /** Its place in the day. */
  order: number;
}

// A line that the user edited or removed in the notes must not come back as a highlight.
const OFFERS = `
SELECT offers.recordId, segmentId, kind, offers.text, sphere, row_number() OVER (ORDER BY createdAt, offers.recordId, startMs, seq, rank) AS "order"
FROM (
  SELECT recordId, segmentId, kind, text, sphere, rank FROM notes
  WHERE recordId IN (SELECT value FROM json_each(?1)) AND text != ''
  UNION ALL
  SELECT recordId, segmentId, NULL, text, sphere, rank FROM summary_lines
  WHERE recordId IN (SELECT value FROM json_each(?1))
    AND NOT EXISTS (SELECT 1 FROM notes WHERE notes.segmentId = summary_lines.segmentId AND touched)
) AS offers
JOIN segments ON segments.id = segmentId JOIN records ON records.id = offers.recordId
ORDER BY createdAt, offers.recordId, rank, kind`;

/** The first of each list, then the second of each, and so on. */
function interleave<Item>(lists: Item[][]): Item[] {
  const longest = Math.max(0, ...lists.map(({ length }) => length));
  return Array.from({ length: longest }, (_, at) =>
    lists.flatMap((list) => list.slice(at, at + 1)),
  ).flat();
}

const isOutcome = ({ kind }: Offer) => kind === "decision" || kind === "todo";
const saysTheSame = (a: Offer, b: Offer) =>
  a.text.includes(b.text) || b.text.includes(a.text);

/** One record's lines, best first: a decision, a to-do and a key point in turn. */
function bestFirst(offers: Offer[]): Offer[] {
  const ofKind = (kind: Offer["kind"]) =>
    offers.filter((offer) => offer.kind === kind);
  return [
    ...interleave([ofKind("decision"), ofKind("todo"), ofKind("key_point")]),
    ...ofKind(null),
  ];
}

/** Picks a day's sentences from its records' notes and highlights. No model runs, and every record gets a line. */
export async function selectSentences(
  database: Reader,
  dayKey: string,
  recordIds: string[],
): Promise<RecapSentence[]> {
  const offers = await database.query<Offer>(OFFERS, [
    JSON.stringify(recordIds),
  ]);
  const byRecord = recordIds.map((id) =>
    offers.filter(({ recordId }) => recordId === id),
  );

  // A record's only sentence belongs under work or life.
  const said = [...byRecord]
    .sort((a, b) => b.length - a.length)
    .flatMap((own) => {
      const quote = own.find(
        (offer) =>
          offer.kind === null &&
          !own.some((other) => isOutcome(other) && saysTheSame(other, offer)),
      );
      return quote && own.some((other) => !saysTheSame(other, quote))
        ? quote
        : [];
    })
    .slice(0, MOST_SAID);

  const taken = [...said];
  function linesOf(sphere: WorkOrLife): Offer[] {
    const lists = byRecord
      .map((own) => bestFirst(own.filter((offer) => offer.sphere === sphere)))
      .filter(({ length }) => length);
    const lines: Offer[] = [];
    for (const offer of interleave(lists)) {
      const isFull =
        lines.length >= MOST_OF_A_SPHERE &&
        taken.some(({ recordId }) => recordId === offer.recordId);
      if (isFull || taken.some((other) => saysTheSame(other, offer))) continue;
      lines.push(offer);
      taken.push(offer);
    }
    return lines;
  }

  const sections = { said, work: linesOf("work"), life: linesOf("life") };
  return (["said", "work", "life"] as const).flatMap((section) =>
    sections[section]
      .sort((a, b) => a.order - b.order)
      .map(({ segmentId, kind, text }) => ({
        dayKey,
        section,
        segmentId,
        segmentIds: null,
        kind: kind === "key_point" ? null : kind,
        text,
      })),
  );
}
