import type { PhotoAI } from "../imports";
import type { NotesAI } from "../notes";
import type { SpeechAI } from "../speech";
import type { TranslationAI } from "../translation";

/** Everything that a model does for the diary: `transcribe`, `embed`, `translate`, `summarize` and `ocr`. */
export type LocalAI = SpeechAI & TranslationAI & NotesAI & PhotoAI;
