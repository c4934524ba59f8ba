import { z } from "zod";

import { JOB_KINDS, type JobKind } from "@/models";
import {
  recordFolder,
  recordsTable,
  type DiaryRecord,
} from "@/services/database";
import { isTimeZone } from "@/utils";

import { leavesFolder } from "./format";
import { RECORD_PARTS } from "./parts";
import { partsSchema, rowSchema, type Row, type Rows } from "./rows";

const problemSchema = z.union([
  z.object({ text: z.string() }),
  z.object({
    code: z.string(),
    params: z.record(z.string(), z.json()).optional(),
  }),
]);

const headSchema = z.object({
  record: rowSchema(recordsTable).extend({
    createdAt: z.iso.datetime(),
    dayKey: z.iso.date(),
    timeZone: z.string().refine(isTimeZone),
    problem: problemSchema.nullable().default(null),
    /** Version 1 stored the translated words. */
    errorText: z.string().nullish(),
  }),
  jobs: z.array(z.enum(JOB_KINDS)),
});

const bodySchema = partsSchema(RECORD_PARTS);

export interface RecordFile {
  record: DiaryRecord;
  jobs: JobKind[];
  rows: Rows;
}

/** The content of a record.json, or null if it is malformed or reaches beyond its own record. */
export function parseRecordFile(json: unknown, id: string): RecordFile | null {
  const { data: head } = headSchema.safeParse(json);
  const { data: rows } = bodySchema.safeParse(json);
  if (!head || !rows) return null;
  const { errorText, ...fields } = head.record as Row;
  const record = {
    ...fields,
    ...(errorText ? { problem: { text: errorText } } : {}),
  } as DiaryRecord;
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
