import { typesWith } from "@/models";
import { queueJobs, type Core } from "@/services/pipeline";
import {
  recordFolder,
  recordsTable,
  recordWrites,
  type DiaryRecord,
} from "@/services/database";
import { eachPaced } from "@/utils";

import { extensionOf } from "./file-kind";
import { openChat } from "./readers/open-source";
import {
  linesOf,
  sourceOf,
  type Source,
  type SourceLine,
} from "./readers/source";

// A newer export of a chat adds its new messages to the chat's record, and is kept as source-2, source-3 and so on.
// It is compared with the earlier files, not with the stored lines, so that a line that the user changed or removed stays so.

/** Of the messages from the time that two exports both cover. People delete a few in between. */
const LEAST_SHARED = 0.7;
const KEY_LETTERS = 6;
const SAMPLED_AT_EACH_END = 5;

const exportNumber = (path: string) =>
  Number(/(?:^|\/)source-(\d+)\.\w+$/.exec(path)?.[1] ?? 1);

export const holdsNewerExport = ({ sourcePath }: DiaryRecord) =>
  exportNumber(sourcePath ?? "") > 1;

async function exportsOf({ files }: Core, { id }: DiaryRecord) {
  const folder = recordFolder(id);
  return (await files.list(folder))
    .filter(({ name }) => name.startsWith("source"))
    .map(({ name }) => ({
      name,
      path: `${folder}/${name}`,
      number: exportNumber(name),
    }));
}

/** Short, since a key is a copy, and two long chats are in memory already. */
const keyOf = ({ sentAt = "", text }: SourceLine) =>
  `${sentAt}${text.length}${text.slice(0, KEY_LETTERS)}${text.slice(-KEY_LETTERS)}`;

/** Gives a function that tells whether a message is among these, each of which counts once. A sender's name may have changed. */
async function createMatcher(lines: SourceLine[]) {
  const lastWithKey = new Map<string, number>();
  const before = new Int32Array(lines.length);
  await eachPaced(lines, (line, at) => {
    const key = keyOf(line);
    before[at] = lastWithKey.get(key) ?? -1;
    lastWithKey.set(key, at);
  });
  return (line: SourceLine) => {
    const key = keyOf(line);
    let after = -1;
    let at = lastWithKey.get(key) ?? -1;
    while (at >= 0 && lines[at].text !== line.text)
      [after, at] = [at, before[at]];
    if (at < 0) return false;
    if (after < 0) lastWithKey.set(key, before[at]);
    else before[after] = before[at];
    return true;
  };
}

function spanOf(lines: SourceLine[]) {
  let first = "9";
  let last = "";
  for (const { sentAt } of lines) {
    if (sentAt && sentAt < first) first = sentAt;
    if (sentAt && sentAt > last) last = sentAt;
  }
  return { first, last };
}

function countWithin(lines: SourceLine[], other: SourceLine[]) {
  const { first, last } = spanOf(other);
  return lines.filter(({ sentAt = "" }) => sentAt >= first && sentAt <= last)
    .length;
}

/** Compares lines with the record's exports up to this number. */
async function compare(
  core: Core,
  record: DiaryRecord,
  upToNumber: number,
  lines: SourceLine[],
) {
  const isKnown = new Uint8Array(lines.length);
  let mostShared = 0;
  // Stamps name no zone, and the phone may have travelled since.
  const zones = new Set([record.timeZone, core.system.timeZone()]);
  for (const file of await exportsOf(core, record))
    for (const zone of file.number <= upToNumber ? zones : []) {
      const source = await openChat(core, file, zone);
      const earlier = source ? await linesOf(source) : [];
      const takeMatch = await createMatcher(earlier);
      let shared = 0;
      await eachPaced(lines, (line, index) => {
        if (!takeMatch(line)) return;
        isKnown[index] = 1;
        if (line.sentAt) shared++;
      });
      const covered = Math.max(
        countWithin(lines, earlier),
        countWithin(earlier, lines),
      );
      if (shared >= covered * LEAST_SHARED)
        mostShared = Math.max(mostShared, shared);
    }
  return { shared: mostShared, fresh: lines.filter((_, at) => !isKnown[at]) };
}

/** The messages of the record's newest export that no earlier one has. */
export async function onlyNewMessages(
  core: Core,
  record: DiaryRecord,
  source: Source,
): Promise<Source> {
  const before = exportNumber(record.sourcePath!) - 1;
  const { fresh } = await compare(core, record, before, await linesOf(source));
  return sourceOf(fresh, { type: "chat", notices: source.notices });
}

/** The stored chats that begin or end with one of these messages, which spares reading the others' files. */
async function likelyChats(
  { database }: Core,
  chats: DiaryRecord[],
  lines: SourceLine[],
) {
  const times = new Set(lines.map(({ sentAt }) => sentAt));
  const texts = new Set(lines.map(({ text }) => text));
  const atEnd = (order: string) =>
    `SELECT * FROM (SELECT sentAt, text FROM segments WHERE recordId = ?1
     ORDER BY startMs ${order}, seq ${order} LIMIT ${SAMPLED_AT_EACH_END})`;
  const likely: DiaryRecord[] = [];
  for (const chat of chats) {
    const ends = await database.query<{ sentAt: string; text: string }>(
      `${atEnd("ASC")} UNION ALL ${atEnd("DESC")}`,
      [chat.id],
    );
    if (ends.some(({ sentAt, text }) => times.has(sentAt) || texts.has(text)))
      likely.push(chat);
  }
  return likely;
}

/** The record of which the file is another export, if there is one. */
export async function findSameChat(
  core: Core,
  file: { path: string; name: string; title?: string },
) {
  const chats = await recordsTable.select(
    core.database,
    `WHERE sourceHash IS NOT NULL AND type IN ${typesWith("isDatedByLines", true)} AND status = 'ready' AND sourcePath IS NOT NULL`,
  );
  const source =
    chats.length && (await openChat(core, file, core.system.timeZone()));
  if (!source) return null;
  const lines = await linesOf(source);
  for (const record of await likelyChats(core, chats, lines)) {
    const newest = exportNumber(record.sourcePath!);
    const { shared, fresh } = await compare(core, record, newest, lines);
    // One greeting may have gone to several people in the same minute.
    const needed = record.title === (file.title ?? source.title) ? 1 : 2;
    if (shared >= needed) return { record, hasNews: fresh.length > 0 };
  }
  return null;
}

/** Moves the file in as the record's newest export, and has it read. */
export async function addNewerExport(
  core: Core,
  record: DiaryRecord,
  file: { path: string; name: string },
) {
  const { id } = record;
  const number = exportNumber(record.sourcePath!) + 1;
  // One that a kill left here was never read, and must not pass as known.
  for (const earlier of await exportsOf(core, record))
    if (earlier.number >= number) await core.files.remove(earlier.path);
  const sourcePath = `${recordFolder(id)}/source-${number}.${extensionOf(file.name) || "bin"}`;
  await core.files.move(file.path, sourcePath);
  await core.commit(
    [
      recordWrites.setFiles(id, { sourcePath }),
      recordWrites.setStatus(id, "queued"),
      ...queueJobs(id, ["read"]),
    ],
    id,
  );
}
