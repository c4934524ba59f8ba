export type FileKind =
  "audio" | "video" | "picture" | "pdf" | "zip" | "compound" | "rtf" | "text";

export const HEAD_BYTES = 1024;

/** Matched against the first bytes, in order. Each is long enough that no sentence starts with it. */
const SIGNATURES: [RegExp, FileKind][] = [
  [/^PK(\x03\x04|\x05\x06|\x07\x08)/, "zip"],
  [/^\xd0\xcf\x11\xe0/, "compound"],
  [/^(\xef\xbb\xbf)?\s*\{\\rtf/, "rtf"],
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF....WEBP|II\*\0|MM\0\*)/s, "picture"],
  [/^\0...ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s, "picture"],
  [/^\0...ftypM4[ABP]/s, "audio"],
  [/^\0...(ftyp|moov|mdat|wide|free)/s, "video"],
  [/^(\x1a\x45\xdf\xa3|RIFF....AVI )/s, "video"],
  [/^(ID3[\x02-\x04]|fLaC|OggS\0|#!AMR|caff\0|\x30\x26\xb2\x75)/, "audio"],
  [/^((RIFF|RF64|BW64)....WAVE|FORM....AIF[FC])/s, "audio"],
  // An MPEG or AAC frame. FF FE would be one too, but is how UTF-16 text starts.
  [/^\xff[\xe2\xe3\xf0-\xf5\xf8-\xfd]/, "audio"],
  [/(^|[\r\n\0\xbf])%PDF-\d/, "pdf"],
];

/** What a file is meant to be when its bytes do not say, so that its reader can name the damage. */
const EXTENSIONS: [RegExp, FileKind][] = [
  [
    /^(mp3|m4[ab]|aac|wav|flac|og[ga]|opus|amr|awb|aiff?|caf|wma|3ga)$/,
    "audio",
  ],
  [/^(mp4|m4v|mov|3gp|3g2|mkv|webm|avi|mpe?g|m2?ts|wmv|flv)$/, "video"],
  [/^(jpe?g|png|hei[cf]|webp|gif|tiff?|avif)$/, "picture"],
  [/^pdf$/, "pdf"],
  [/^(zip|docx|xlsx|pptx|od[tsp])$/, "zip"],
];

/** Lower-case, without the dot. Empty when the name has none. */
export const extensionOf = (name: string) =>
  /\.((?=\d*[a-z])[a-z\d]{1,8})$/i.exec(name)?.[1].toLowerCase() ?? "";

/** The content decides, since shared files often have a wrong name or none. */
export function kindOfFile(head: Uint8Array, name: string): FileKind {
  const matching = (table: [RegExp, FileKind][], text: string) =>
    table.find(([pattern]) => pattern.test(text))?.[1];
  return (
    matching(SIGNATURES, String.fromCharCode(...head)) ??
    matching(EXTENSIONS, extensionOf(name)) ??
    "text"
  );
}
