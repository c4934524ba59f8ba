import { z } from "zod";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";

export const FORMAT_NAME = "voice-diary";
export const FORMAT_VERSION = 2;

export const MANIFEST_FILE = "manifest.json";
export const DIARY_FILE = "diary.json";
export const RECORD_FILE = "record.json";
export const TRANSCRIPT_FILE = "transcript.md";
/** Within a record's folder: its audio and what was imported. */
export const FILES_FOLDER = "files";

/** Room that an export or a restore must leave free, so that recording can go on. */
export const SPARE_BYTES = 200_000_000;

/** A record's id names its folder. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const manifestHeadSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().int().positive(),
});

export const manifestSchema = manifestHeadSchema.extend({
  exportedAt: z.string(),
  records: z.array(z.object({ id: recordIdSchema, folder: z.string() })),
  files: z.record(
    z.string(),
    z.object({ bytes: z.number().int().nonnegative(), sha256: z.string() }),
  ),
});

const language = z.enum(INTERFACE_LANGUAGE_CODES);

/** The only settings in an export. Online extras are never switched on by a restore. */
export const languagesSchema = z.object({
  languages: z.object({
    uiLang: language,
    nativeLang: language,
    spokenLangs: z.array(z.string()),
  }),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const leavesFolder = (path: string) =>
  /^\/|[\\:\0]|(^|\/)\.\.(\/|$)/.test(path);

export type OnProgress = (fraction: number) => void;
