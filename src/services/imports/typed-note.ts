import { DiaryError } from "@/localization";
import { queueAfterText, type Core } from "@/services/pipeline";
import { recordWrites } from "@/services/database";

import { mainLanguage, NO_LINES, storeLines } from "./read-job/store-lines";
import { collectLines } from "./readers/source";
import { splitLines } from "./readers/text/decode";

/** Stores typed words as a ready record of their own, however often they are typed. No file holds a second copy. */
export async function addNote(core: Core, text: string) {
  const { lines, add } = collectLines();
  for (const row of await splitLines(text)) add(row);
  const record = core.records.draft({ type: "note", status: "ready" });
  const { writes, tally } = await storeLines(core, record, lines, NO_LINES);
  if (!tally.lines) throw new DiaryError("imports.emptyNote");
  record.sourceLang = mainLanguage(tally);
  await core.commit(
    [recordWrites.add(record), ...writes, ...queueAfterText(record.id)],
    record.id,
  );
  return record;
}
