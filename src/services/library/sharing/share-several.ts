import { i18n } from "@/localization";
import { EXPORT_FOLDER } from "@/services/database";

import { recordAsText } from "./formats";
import { readContents, shareRecord } from "./share-record";

const BETWEEN_RECORDS = `\n${"—".repeat(24)}\n\n`;
// Deleting any record empties this folder.
const COPY = `${EXPORT_FOLDER}/shared/copy`;

/** Hands the records to the share sheet as one text, oldest first. */
export async function shareSeveral(
  deps: Parameters<typeof shareRecord>[0],
  recordIds: string[],
) {
  if (recordIds.length === 1) return shareRecord(deps, recordIds[0], "text");
  const records = await Promise.all(recordIds.map(deps.records.require));
  records.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const texts: string[] = [];
  for (const record of records)
    texts.push(recordAsText(await readContents(deps, record)));
  await deps.files.write(
    COPY,
    new TextEncoder().encode(texts.join(BETWEEN_RECORDS)),
  );
  const days = new Set([records[0].dayKey, records.at(-1)!.dayKey]);
  await deps.device.shareSheet.shareFile(COPY, {
    name: `${[...days].join(" – ")} ${i18n.t("common.appName")}.txt`,
    mimeType: "text/plain",
  });
}
