import { DiaryError, i18n, type MESSAGES } from "@/localization";

const MB = 1_000_000;

/** The largest file of each kind. Media and archives are streamed; the others are held in memory, which should stay under 400 MB. */
export const MOST_BYTES = {
  media: 64_000 * MB,
  zip: 16_000 * MB,
  pdf: 100 * MB,
  picture: 50 * MB,
  rtf: 50 * MB,
  text: 20 * MB,
};
/** What may be unpacked from one archive. Pictures and attachments stay packed, and do not count. */
export const MOST_UNPACKED_BYTES = 400 * MB;
export const MOST_ARCHIVE_ENTRIES = 25_000;
/** Of a zip's table of contents, which is read whole. */
export const MOST_DIRECTORY_BYTES = 10 * MB;
export const MOST_PAGES = 5000;
export const MOST_LINES = 150_000;
export const MOST_ROW_CHARACTERS = MB;
export const MOST_CHARACTERS = 20 * MB;
/** Elements within elements. Browsers stop at 512. */
export const MOST_NESTING = 1000;
/** A phone decodes a picture whole, at four bytes a pixel. */
export const MOST_PIXELS = 65_000_000;

type Cause = keyof (typeof MESSAGES)["en"]["imports"]["error"];

/** A fault of the file, in words for the user. */
export class UnreadableFile extends DiaryError {
  constructor(
    readonly reason: Cause,
    most?: number,
  ) {
    super(`imports.error.${reason}`, {
      most: most?.toLocaleString(i18n.language),
    });
  }
}

export function requireBytesWithin(
  bytes: number,
  most: number,
  reason: "tooLarge" | "tooLargeUnpacked" = "tooLarge",
) {
  if (bytes > most) throw new UnreadableFile(reason, most / MB);
}

export function requireCharactersWithin(characters: number) {
  if (characters > MOST_CHARACTERS)
    throw new UnreadableFile("tooManyCharacters", MOST_CHARACTERS);
}

/** Runs a parser. What it throws is put down to the file, unless it is a device's error, which has a code. */
export async function parsing<Result>(
  parse: () => Promise<Result>,
): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (
      error instanceof UnreadableFile ||
      /^E[A-Z_]+$/.test(String((error as { code?: unknown } | null)?.code))
    )
      throw error;
    throw Object.assign(new UnreadableFile("damaged"), { cause: error });
  }
}
