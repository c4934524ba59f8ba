import { z } from "zod";

import {
  JOB_KINDS,
  RECORD_TYPES,
  type DiaryRecord,
  type JobKind,
} from "@/models";
import { recordFolder } from "@/services/pipeline";
import { recordsTable } from "@/services/database";

import { leavesFolder } from "./format";
import { RECORD_PARTS } from "./parts";
import { partsSchema, rowSchema, type Rows } from "./rows";

const path = z.string().nullable();

const headSchema = z.object({
  record: rowSchema(recordsTable).extend({
    type: z.enum(RECORD_TYPES),
    status: z.enum(["recording", "queued", "transcribing", "ready", "failed"]),
    title: z.string(),
    createdAt: z.iso.datetime(),
    dayKey: z.iso.date(),
    audioPath: path,
    sourcePath: path,
  }),
  jobs: z.array(z.enum(JOB_KINDS)),
});

const bodySchema = partsSchema(RECORD_PARTS);

/** The content of a record.json, or null if it is malformed or reaches beyond its own record. */
export function parseRecordFile(
  json: unknown,
  id: string,
): { record: DiaryRecord; jobs: JobKind[]; rows: Rows } | null {
  const [{ data: head }, { data: rows }] = [
    headSchema.safeParse(json),
    bodySchema.safeParse(json),
  ];
  if (!head || !rows) return null;
  const record = head.record as unknown as DiaryRecord;
  const isOwnFile = (file: string | null) =>
    file === null ||
    (file.startsWith(`${recordFolder(id)}/`) && !leavesFolder(file));
  const isOwnRow = (row: Rows[string][number]) =>
    !("recordId" in row) || row.recordId === id;
  const isSound =
    record.id === id &&
    [record.audioPath, record.sourcePath].every(isOwnFile) &&
    Object.values(rows).flat().every(isOwnRow);
  return isSound ? { record, jobs: head.jobs as JobKind[], rows } : null;
}
