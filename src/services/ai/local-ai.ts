import type { PhotoAI } from "@/services/imports";
import type { NotesAI } from "@/services/summaries/notes";
import type { TranslationAI } from "@/services/translation";

import type { SpeechAI } from "./speech";

/** Everything that a model does for the diary: `transcribe`, `embed`, `translate`, `summarize` and `ocr`. */
export type LocalAI = SpeechAI & TranslationAI & NotesAI & PhotoAI;
