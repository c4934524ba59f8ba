const DESCRIPTIONS = {
  "qwen3-asr": "models.about.qwen3Asr",
  "whisper-small": "models.about.whisper",
  campplus: "models.about.voices",
  minilm: "models.about.meaning",
  "minilm-source": "models.about.meaningSource",
  mmarco: "models.about.relevance",
  "qwen3.5": "models.about.writer",
  granite: "models.about.writerSource",
  "hy-mt2": "models.about.translator",
  ppocr: "models.about.photo",
} as const;

/** The key of the text that says what a model is for. */
export const descriptionOf = (id: string) =>
  DESCRIPTIONS[id as keyof typeof DESCRIPTIONS] ?? "models.about.own";

/** In the order in which they are shown. */
export const JOBS = [
  "speech",
  "writer",
  "translator",
  "voices",
  "meaning",
  "relevance",
  "photo",
] as const;
