import type { SpeechAI } from "./speech";
import type { PhotoAI } from "./photo/photo-ai";
import type { Ability } from "./abilities";
import type { Embeddings } from "./embeddings";
import type { Relevance } from "./relevance";
import type { TranslationAI } from "./translator";
import type { Summarizer } from "./summarizer";
import type { Writer } from "./writer";

/** The one door to the models. Besides the spec's `transcribe`, `embed`, `translate`, `summarize` and `ocr`, it says what it can do now. */
export interface LocalAI extends SpeechAI, TranslationAI, Summarizer, PhotoAI {
  can(ability: Ability): Promise<boolean>;
  /** Vectors for the meaning of a text. */
  embeddings: Embeddings;
  relevance: Relevance;
  writer: Writer;
}
