import { msToSamples } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { LocalAI } from "@/services/ai/local-ai";
import type { Segment } from "@/services/database";
import { checkTranslation } from "@/services/ai/translator";

/** Whisper often gets right, with a little more sound around it, what it got wrong before. */
const MARGINS_MS = [0, 250];

export interface AudioTranslationDeps {
  audio: RecordAudio;
  ai: LocalAI;
}

/** Whisper's translation of a line's audio into English, or null when it fails the checks twice. */
export async function translateAudio(
  { audio, ai }: AudioTranslationDeps,
  line: Segment,
): Promise<string | null> {
  for (const margin of MARGINS_MS) {
    const from = msToSamples(Math.max(0, line.startMs - margin));
    const count = msToSamples(line.endMs + margin) - from;
    const samples = await audio.read(line.recordId, from, count);
    const heard = await ai.transcribe(samples, {
      langs: [line.lang],
      toEnglish: true,
    });
    const text = heard.text.trim();
    if (!(await checkTranslation(ai.embeddings, { text, lang: "en" }, line)))
      return text;
  }
  return null;
}
