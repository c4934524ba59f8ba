export type { SpeechDeps } from "./detector";
export { BLOCK_SAMPLES, LEAD_IN_SAMPLES, type Heard } from "./listener";
export * from "./recognizer/spoken-language";
export type { Sentence } from "./sentences/sentences";
export * from "./speech-ai";
export type { Utterance } from "./utterances/utterances";
