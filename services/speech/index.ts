export type { SpeechDeps } from "./detector/detector";
export * from "./lines/lines";
export * from "./listener/listener";
export { joinTexts } from "./recognizer/recognizer";
export * from "./recognizer/spoken-language";
export * from "./speech-ai";
export * from "./turns/voice";
export * from "./utterances/utterances";
export { joinSamples } from "./signal/signal";
