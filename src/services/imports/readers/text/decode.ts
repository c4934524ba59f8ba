import { baseLanguage, pace } from "@/utils";

import { MOST_LINES, UnreadableFile } from "../../limits";

/** The encodings that people save text in: the detector's name for each, and the decoder's. */
const ENCODINGS: Record<string, string> = {
  ascii: "utf-8",
  "utf-8": "utf-8",
  "utf-8-sig": "utf-8",
  // Only with a byte order mark: one stray zero can make a short text look like UTF-16.
  "utf-16": "utf-16",
  cp932: "shift_jis",
  euc_jis_2004: "euc-jp",
  iso2022_jp_2: "iso-2022-jp",
  gb18030: "gb18030",
  big5hkscs: "big5",
  cp949: "euc-kr",
  cp874: "windows-874",
  cp1250: "windows-1250",
  cp1251: "windows-1251",
  cp1252: "windows-1252",
  cp1253: "windows-1253",
  cp1254: "windows-1254",
  cp1255: "windows-1255",
  cp1256: "windows-1256",
  "koi8-r": "koi8-r",
  "mac-roman": "macintosh",
};

const NOT_TEXT = /[\0-\x08\x0e-\x19\ufffd]/g;
const SAMPLE_LENGTH = 20_000;

/** Where each older encoding is at home. Western Europe's turn up everywhere. */
const HOME_LANGUAGES: Record<string, string> = {
  cp932: "ja",
  gb18030: "zh",
  big5hkscs: "zh",
  cp949: "ko",
  cp874: "th",
  cp1250: "pl cs sk hu ro hr sl bs sq",
  cp1251: "ru uk be bg sr mk kk",
  cp1253: "el",
  cp1254: "tr az",
  cp1255: "he",
  cp1256: "ar fa ur",
};
const EVERYWHERE = /^(ascii|utf|iso2022|cp1252|mac)/;
/** A few letters fit many encodings about equally, so those of the reader's languages count for more. */
const AT_HOME_WEIGHT = 4;
const SLICE_LENGTH = 200_000;

/** The detector reads only the start of what it is given, which must hold more than ASCII. */
async function fromFirstAccent(bytes: Uint8Array) {
  for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
    const slice = bytes.subarray(start, start + SLICE_LENGTH);
    const at = slice.findIndex((byte) => byte > 0x7f);
    if (at >= 0) return bytes.subarray(Math.max(0, start + at - 100));
    await pace();
  }
  return bytes;
}

export async function decodeText(
  bytes: Uint8Array,
  locales: string[],
): Promise<string> {
  const { chardet } = await import("jschardet");
  const { legacyHookDecode } = await import("@exodus/bytes/encoding.js");
  await pace();
  const isAtHome = (encoding: string) =>
    EVERYWHERE.test(encoding) ||
    locales.some((locale) =>
      HOME_LANGUAGES[encoding]?.split(" ").includes(baseLanguage(locale)),
    );
  const [{ encoding }] = chardet
    .detectAll(await fromFirstAccent(bytes), {
      includeEncodings: Object.keys(ENCODINGS),
      compatNames: false,
      ignoreThreshold: true,
    })
    .map(({ encoding, confidence }) => ({
      encoding,
      fit: confidence * (isAtHome(encoding ?? "") ? AT_HOME_WEIGHT : 1),
    }))
    .sort((a, b) => b.fit - a.fit);
  await pace();
  const text = legacyHookDecode(bytes, ENCODINGS[encoding ?? "utf-8"]);
  const sample = text.slice(0, SAMPLE_LENGTH);
  if ((sample.match(NOT_TEXT)?.length ?? 0) > 3 + sample.length / 50)
    throw new UnreadableFile("unsupported");
  return text;
}

export async function splitLines(text: string): Promise<string[]> {
  const lines: string[] = [];
  const lineEnd = /\r\n?|\n/g;
  for (let start = 0; start <= text.length;) {
    lineEnd.lastIndex = start + SLICE_LENGTH;
    if (text[lineEnd.lastIndex - 1] === "\r") lineEnd.lastIndex--;
    const end = lineEnd.exec(text);
    const slice = text.slice(start, end?.index);
    for (const line of slice.split(/\r\n?|\n/)) lines.push(line);
    // Twice the limit, since blank lines may stand between the others.
    if (lines.length > 2 * MOST_LINES)
      throw new UnreadableFile("tooMuchText", MOST_LINES);
    start = end ? end.index + end[0].length : Infinity;
    await pace();
  }
  return lines;
}
