/** The families of models that can do each job. Tables keyed by these make the compiler name what a new family must supply. */
interface Families {
  speech: "whisper" | "qwen3-asr";
  writer: "qwen3.5" | "chat";
  translator: "hy-mt2" | "chat";
  meaning: "minilm";
  relevance: "cross-encoder";
  voices: "campplus";
  photo: "ppocr";
  detector: "silero";
}

export type ModelJob = keyof Families;
export type ModelFamily<Job extends ModelJob = ModelJob> = Families[Job];

/**
 * A model whose files have passed their check. `files` maps roles to `Files` paths:
 * - whisper: graph; or, as release 0.1 prepared it, encoder, decoder, tokens (each token's bytes in hex)
 * - qwen3-asr: convFrontend, encoder, decoder, tokenizer (a folder)
 * - ppocr: detector, reader, dictionary and, if installed, koreanReader, koreanDictionary
 * - every other family: model
 */
export interface InstalledModel<Job extends ModelJob = ModelJob> {
  id: string;
  job: Job;
  family: ModelFamily<Job>;
  files: Record<string, string>;
}

export type SpeechModel = InstalledModel<"speech">;
export type SpeechFamily = SpeechModel["family"];
export type ChatModel = InstalledModel<"writer" | "translator">;
export type ChatFamily = ChatModel["family"];

export type ModelState = "absent" | "downloading" | "ready" | "error";
