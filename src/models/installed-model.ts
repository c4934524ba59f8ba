export type ModelJob =
  | "speech"
  | "writer"
  | "translator"
  | "meaning"
  | "voices"
  | "photo"
  | "detector";

export type ModelFamily =
  | "qwen3-asr"
  | "whisper"
  | "qwen3.5"
  | "hy-mt2"
  | "chat"
  | "minilm"
  | "campplus"
  | "ppocr"
  | "silero";

/**
 * A model whose files have passed their check. `files` maps roles to `Files` paths:
 * - whisper: encoder, decoder, tokens (each token's bytes in hex)
 * - qwen3-asr: convFrontend, encoder, decoder, tokenizer (a folder)
 * - ppocr: detector, reader, dictionary and, if installed, koreanReader, koreanDictionary
 * - every other family: model
 */
export interface InstalledModel {
  id: string;
  job: ModelJob;
  family: ModelFamily;
  files: Record<string, string>;
}

export type ModelState = "absent" | "downloading" | "ready" | "error";
