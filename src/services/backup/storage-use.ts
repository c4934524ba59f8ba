import type { Core } from "@/services/pipeline";
import { RECORDS_FOLDER } from "@/services/database";

import { filesUnder } from "./folder-files";

const MODELS_FOLDER = "models";

/** Bytes on this device, by what they hold. */
export async function storageUse({ files, database }: Core) {
  const bytesUnder = async (folder: string) =>
    (await filesUnder(files, folder)).reduce(
      (sum, { bytes }) => sum + bytes,
      0,
    );
  const [audio, models, [{ text }], free] = await Promise.all([
    bytesUnder(RECORDS_FOLDER),
    bytesUnder(MODELS_FOLDER),
    database.query<{ text: number }>(
      "SELECT page_count * page_size AS text FROM pragma_page_count, pragma_page_size",
    ),
    files.freeBytes(),
  ]);
  return { used: { audio, text, models }, free };
}
