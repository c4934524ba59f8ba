import type { Core } from "@/services/pipeline";
import {
  recordsTable,
  segmentsTable,
  type DiaryRecord,
  type Reader,
} from "@/services/database";

import {
  inOrderOfTalk,
  readNotes,
  readSummaryLines,
  type SourcedLine,
  type SourcedNote,
} from "../notes";
import { bestFirst, overviewOf } from "../notes/outline/outline";
import { salienceOfAll } from "../notes/outline/salience";
import { segmentIdsOf, sentencesOf } from "../notes/sentences";

const MOST_MESSAGES = 400;
const CHAT_LINES = 2;

/** What one record brings to a day's recap. All of it was made with the record's notes. */
export interface Material {
  record: DiaryRecord;
  notes: SourcedNote[];
  lines: SourcedLine[];
}

/** The records that began on the day, and the chats with messages sent on it, in time order. */
export const recordsOnDay = (database: Reader, dayKey: string) =>
  recordsTable.select(
    database,
    `WHERE dayKey = ?1 OR id IN (SELECT recordId FROM segments WHERE sentDay = ?1)
     ORDER BY ifnull((SELECT min(sentAt) FROM segments WHERE sentDay = ?1 AND recordId = records.id), createdAt), id`,
    [dayKey],
  );

/** A long chat's overview may be of other days. Its most telling messages of this one take no model to find. */
async function messagesOfDay(
  { database }: Core,
  recordId: string,
  dayKey: string,
): Promise<SourcedLine[]> {
  const messages = await segmentsTable.select(
    database,
    `WHERE sentDay = ? AND recordId = ? ORDER BY seq LIMIT ${MOST_MESSAGES}`,
    [dayKey, recordId],
  );
  const sentences = await sentencesOf(messages, { dayKey, first: 0 });
  return overviewOf(
    sentences,
    bestFirst(salienceOfAll(sentences), 1),
    CHAT_LINES,
  ).map(({ text, sources, sphere }, place) => {
    const segmentIds = segmentIdsOf(sources);
    const isRough = messages.some(
      ({ id, translationState }) =>
        translationState === "rough" && segmentIds.includes(id),
    );
    const source = {
      recordId,
      segmentId: segmentIds[0],
      segmentIds,
      dayKey,
      isRough,
      place,
    };
    return {
      ...source,
      role: "overview",
      origin: "chosen",
      text,
      sphere,
      speaker: null,
      startMs: null,
    };
  });
}

export async function readMaterial(
  deps: Core,
  dayKey: string,
  records: DiaryRecord[],
): Promise<Material[]> {
  const ids = records.map(({ id }) => id);
  const notes = await readNotes(
    deps.database,
    "notes.recordId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  const lines = await readSummaryLines(deps.database, ids);
  const material: Material[] = [];
  for (const record of records) {
    const isOwn = (line: SourcedLine | SourcedNote) =>
      line.recordId === record.id && line.dayKey === dayKey;
    const own = lines.filter(isOwn);
    if (!own.some(({ role }) => role === "overview"))
      own.push(...(await messagesOfDay(deps, record.id, dayKey)));
    material.push({
      record,
      lines: own,
      notes: inOrderOfTalk(notes.filter(isOwn)),
    });
  }
  return material;
}

export const hasVoices = ({ lines, notes }: Material) =>
  new Set([...lines, ...notes].flatMap(({ speaker }) => speaker ?? [])).size >
  1;

/** What a record has to tell, in a few sentences: its overview, or failing that its notes. */
export function storyOf({
  lines,
  notes,
}: Material): (SourcedLine | SourcedNote)[] {
  const overview = lines.filter(({ role }) => role === "overview");
  if (overview.length) return overview;
  const quotes = lines.filter(({ role }) => role === "quote");
  return quotes.length
    ? inOrderOfTalk(quotes)
    : notes.filter(({ segmentId }) => segmentId).slice(0, 2);
}

/** Changes whenever the words that a recap shows do. A tick leaves it as it is. */
export function basisOf(material: Material[]): string {
  const text = material
    .flatMap(({ notes, lines }) =>
      [...notes, ...lines].map((line) => line.text),
    )
    .join("\n");
  let hash = 0;
  for (let at = 0; at < text.length; at++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return hash.toString(36);
}
