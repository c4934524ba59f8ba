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
import { linesOf, sourceOf, type Source } from "./readers/source";

// A newer export of a chat adds its new messages to the chat's record, and is kept as source-2, source-3 and so on.
// It is compared with the earlier files, not with the stored lines, so that a line that the user changed or removed stays so.

/** Of the messages from the time that two exports both cover. People delete a few in between. */
const LEAST_SHARED = 0.7;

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

/** What is compared of a message, so that two long chats are never in memory at once. A sender's name may have changed, and is left out. */
interface Trace {
  sentAt: string;
  hash: number;
}

/** 53 bits, from two multiplicative hashes. */
function hashOf(text: string) {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x9e3779b1);
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0);
}

async function tracesOf(source: Source | null) {
  const traces: Trace[] = [];
  await eachPaced(
    source ? await linesOf(source) : [],
    ({ sentAt = "", text }) => void traces.push({ sentAt, hash: hashOf(text) }),
  );
  return traces;
}

const keyOf = ({ sentAt, hash }: Trace) => `${sentAt} ${hash}`;

function spanOf(traces: Trace[]) {
  let first = "9";
  let last = "";
  for (const { sentAt } of traces) {
    if (sentAt && sentAt < first) first = sentAt;
    if (sentAt && sentAt > last) last = sentAt;
  }
  return { first, last };
}

function countWithin(traces: Trace[], other: Trace[]) {
  const { first, last } = spanOf(other);
  return traces.filter(({ sentAt }) => sentAt >= first && sentAt <= last)
    .length;
}

/** Compares a file's messages with the record's exports up to this number. */
async function compare(
  core: Core,
  record: DiaryRecord,
  upToNumber: number,
  traces: Trace[],
) {
  const isKnown = new Uint8Array(traces.length);
  let mostShared = 0;
  // Stamps name no zone, and the phone may have travelled since.
  const zones = new Set([record.timeZone, core.system.timeZone()]);
  for (const file of await exportsOf(core, record))
    for (const zone of file.number <= upToNumber ? zones : []) {
      const earlier = await openChat(core, file, zone).then(tracesOf);
      const unmatched = new Map<string, number>();
      await eachPaced(earlier, (trace) => {
        const key = keyOf(trace);
        unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
      });
      let shared = 0;
      await eachPaced(traces, (trace, index) => {
        const key = keyOf(trace);
        if (!unmatched.get(key)) return;
        unmatched.set(key, unmatched.get(key)! - 1);
        isKnown[index] = 1;
        if (trace.sentAt) shared++;
      });
      const covered = Math.max(
        countWithin(traces, earlier),
        countWithin(earlier, traces),
      );
      if (shared >= covered * LEAST_SHARED)
        mostShared = Math.max(mostShared, shared);
    }
  return { shared: mostShared, isKnown };
}

/** The messages of the record's newest export that no earlier one has. The file is opened twice, and not held meanwhile. */
export async function onlyNewMessages(
  core: Core,
  record: DiaryRecord,
  open: () => Promise<Source>,
): Promise<Source> {
  const before = exportNumber(record.sourcePath!) - 1;
  const { isKnown } = await compare(
    core,
    record,
    before,
    await open().then(tracesOf),
  );
  const source = await open();
  const fresh = (await linesOf(source)).filter((_, at) => !isKnown[at]);
  return sourceOf(fresh, { type: "chat", notices: source.notices });
}

/** The stored chats that begin or end with one of these messages, which spares reading the others' files. */
async function likelyChats(
  { database }: Core,
  chats: DiaryRecord[],
  traces: Trace[],
) {
  const times = new Set(traces.map(({ sentAt }) => sentAt));
  const hashes = new Set(traces.map(({ hash }) => hash));
  const atEnd = (order: string) =>
    `SELECT * FROM (SELECT sentAt, text FROM segments WHERE recordId = ?1
     ORDER BY startMs ${order}, seq ${order} LIMIT ${SAMPLED_AT_EACH_END})`;
  const likely: DiaryRecord[] = [];
  for (const chat of chats) {
    const ends = await database.query<{ sentAt: string; text: string }>(
      `${atEnd("ASC")} UNION ALL ${atEnd("DESC")}`,
      [chat.id],
    );
    if (
      ends.some(
        ({ sentAt, text }) => times.has(sentAt) || hashes.has(hashOf(text)),
      )
    )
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
  if (!chats.length) return null;
  const { title, traces } = await openChat(
    core,
    file,
    core.system.timeZone(),
  ).then(async (source) => ({
    title: file.title ?? source?.title,
    traces: await tracesOf(source),
  }));
  for (const record of traces.length
    ? await likelyChats(core, chats, traces)
    : []) {
    const newest = exportNumber(record.sourcePath!);
    const { shared, isKnown } = await compare(core, record, newest, traces);
    // One greeting may have gone to several people in the same minute.
    const needed = record.title === title ? 1 : 2;
    if (shared >= needed) return { record, hasNews: isKnown.includes(0) };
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
