import fs from "node:fs/promises";
import path from "node:path";

import { unlessMissing } from "@/native/files/node";
import { logged } from "@/utils";

const DRAFT_ENDING = ".partial";
const noteIn = (home: string) => path.join(home, "export-draft");

/** The file to which an export is written until it is whole. The diary notes it, since a kill would leave it behind. */
export async function beginDraft(home: string, file: string) {
  const draft = path.resolve(file + DRAFT_ENDING);
  await fs.writeFile(noteIn(home), draft).catch(logged("note export draft"));
  return draft;
}

export async function removeDraft(home: string) {
  const draft = await unlessMissing(fs.readFile(noteIn(home), "utf8"));
  if (draft?.endsWith(DRAFT_ENDING)) await fs.rm(draft, { force: true });
  await fs.rm(noteIn(home), { force: true });
}
