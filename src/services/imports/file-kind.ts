export type FileKind =
  "audio" | "video" | "picture" | "pdf" | "zip" | "compound" | "rtf" | "text";

export const HEAD_BYTES = 1024;

/** Matched against the first bytes, in order. Each is long enough that no sentence starts with it. */
const SIGNATURES: [RegExp, FileKind, mediaExtension?: string][] = [
  [/^PK(\x03\x04|\x05\x06|\x07\x08)/, "zip"],
  [/^\xd0\xcf\x11\xe0/, "compound"],
  [/^(\xef\xbb\xbf)?\s*\{\\rtf/, "rtf"],
  [/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF....WEBP|II\*\0|MM\0\*)/s, "picture"],
  [/^\0...ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s, "picture"],
  [/^\0...ftypM4[ABP]/s, "audio", "m4a"],
  [/^\0...(ftypqt|moov|mdat|wide|free)/s, "video", "mov"],
  [/^\0...ftyp3g/s, "video", "3gp"],
  [/^\0...ftyp/s, "video", "mp4"],
  [/^\x1a\x45\xdf\xa3/, "video", "webm"],
  [/^RIFF....AVI /s, "video", "avi"],
  [/^(RIFF|RF64|BW64)....WAVE/s, "audio", "wav"],
  [/^FORM....AIF[FC]/s, "audio", "aiff"],
  [/^fLaC/, "audio", "flac"],
  // iOS opens Opus only under its own extension.
  [/^OggS\0.{22,280}OpusHead/s, "audio", "opus"],
  [/^OggS\0/, "audio", "ogg"],
  [/^#!AMR/, "audio", "amr"],
  [/^caff\0/, "audio", "caf"],
  [/^\xff[\xf0\xf1\xf8\xf9]/, "audio", "aac"],
  // FF FE would be an MPEG frame too, but is how UTF-16 text starts.
  [/^(ID3[\x02-\x04]|\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd])/, "audio", "mp3"],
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

function signatureOf(head: Uint8Array) {
  const text = String.fromCharCode(...head);
  return SIGNATURES.find(([pattern]) => pattern.test(text));
}

/** The content decides, since shared files often have a wrong name or none. */
export const kindOfFile = (head: Uint8Array, name: string): FileKind =>
  (signatureOf(head) ??
    EXTENSIONS.find(([pattern]) => pattern.test(extensionOf(name))))?.[1] ??
  "text";

/** iOS chooses its decoder by the extension, so audio and video are stored under their true one. */
export const mediaExtension = (head: Uint8Array) => signatureOf(head)?.[2];
