export const RECORDS_FOLDER = "records";

/** Every file of a record lives here, so that deleting and exporting need to know no more. */
export const recordFolder = (recordId: string) =>
  `${RECORDS_FOLDER}/${recordId}`;

/** Work files that can be made again. Emptied at each start. */
export const SCRATCH_FOLDER = "scratch";

/** A record's work files, which go when it is deleted. */
export const recordScratch = (recordId: string) =>
  `${SCRATCH_FOLDER}/${recordId}`;

/** Where a record's copy waits for the share sheet. Any edit removes it. */
export const sharedCopyFolder = (recordId: string) =>
  `${recordScratch(recordId)}/shared`;

/** Where an export waits to be saved. It holds every record's words, so any delete removes it. */
export const EXPORT_FOLDER = `${SCRATCH_FOLDER}/export`;

/** Where a damaged database is kept, as it was found. */
export const DAMAGED_FOLDER = "damaged";

/** Holds the room that deleting needs on a full disk. */
export const RESERVE_FILE = "reserve";
