import { z } from "zod";

// The same format is declared in targets/watch/Messages.swift, and a test holds the two together.
export const MESSAGE_VERSION = 1;

const version = z.literal(MESSAGE_VERSION);
const sessionId = z.string().min(1).max(64);
const wordId = z.string().min(1).max(64);
/** It names a folder. */
const recordId = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** Travels as a file beside the recording's audio. */
export const Manifest = z.object({
  version,
  recordId,
  startedAt: z.iso.datetime(),
  timeZone: z.string(),
  durationMs: z.int32().min(0),
  markersMs: z.array(z.int()),
  format: z.enum(["m4a", "wav"]),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const Purpose = z.enum(["ask", "interpret", "call", "drill"]);

export const Request = z.discriminatedUnion("kind", [
  z.object({
    version,
    kind: z.literal("begin"),
    sessionId,
    purpose: Purpose,
    wordId: wordId.optional(),
  }),
  z.object({
    version,
    kind: z.literal("audio"),
    sessionId,
    /** Counts from 0. */
    piece: z.int().min(0),
    /** 16 kHz mono int16. */
    samples: z.base64().max(2 ** 16),
  }),
  z.object({ version, kind: z.literal("end"), sessionId }),
  z.object({ version, kind: z.literal("words") }),
  z.object({ version, kind: z.literal("grade"), wordId, knew: z.boolean() }),
]);

/** `text` is shown large, and read aloud in `lang` if `speak` says so. */
export const Line = z.object({
  heard: z.string(),
  text: z.string(),
  lang: z.string(),
  speak: z.boolean(),
});

export const Card = z.object({
  wordId,
  term: z.string(),
  lang: z.string(),
  meaning: z.string(),
});

export const Reply = z.object({
  version,
  lines: z.array(Line).optional(),
  cards: z.array(Card).optional(),
  error: z.string().optional(),
});

export const PhoneSettings = z.object({
  version,
  uiLang: z.string(),
  workout: z.boolean(),
});

export const Receipt = z.object({ version, recordId });

export type Fields<Format> = Omit<z.infer<Format>, "version">;

export const pack = <Format>(_format: Format, fields: Fields<Format>) =>
  JSON.stringify({ version: MESSAGE_VERSION, ...fields });

/** Null for anything but JSON text in that format. */
export function unpack<Message>(
  format: z.ZodType<Message>,
  json: unknown,
): Message | null {
  try {
    return format.parse(JSON.parse(z.string().parse(json)));
  } catch {
    return null;
  }
}
