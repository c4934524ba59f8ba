import { msToSamples } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { LocalAI } from "@/services/ai/local-ai";
import type { Segment } from "@/services/database";
import { checkTranslation } from "@/services/ai/translator";

/**
 * Whisper often gets right, with a little more sound around it, what it got wrong before. Where it only writes the
 * line down again, it still gives English when told that the speech is English.
 */
const ATTEMPTS = [
  { marginMs: 0 },
  { marginMs: 250 },
  { marginMs: 0, lang: "en" },
];

export interface AudioTranslationDeps {
  audio: RecordAudio;
  ai: LocalAI;
}

/** Whisper's translation of a line's audio into English, or null when it keeps failing the checks. */
export async function translateAudio(
  { audio, ai }: AudioTranslationDeps,
  line: Segment,
): Promise<string | null> {
  const tried = new Set<string>();
  for (const { marginMs, lang = line.lang } of ATTEMPTS) {
    const from = msToSamples(Math.max(0, line.startMs - marginMs));
    const count = msToSamples(line.endMs + marginMs) - from;
    const samples = await audio.read(line.recordId, from, count);
    const heard = await ai.transcribe(samples, {
      langs: [lang],
      toEnglish: true,
    });
    const text = heard.text.trim();
    const fault = await checkTranslation(
      ai.embeddings,
      { text, lang: "en" },
      line,
    );
    // The transcript may be what is wrong, so a meaning that is heard twice stands against it.
    if (!fault || (fault === "meaning" && tried.has(text))) return text;
    tried.add(text);
  }
  return null;
}
