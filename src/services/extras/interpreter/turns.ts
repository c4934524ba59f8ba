import type { InterfaceLanguage } from "@/constants";
import type { TranslationState } from "@/models";
import { baseLanguage, isForeign, samplesToMs } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import type { Speakers } from "@/services/transcripts/speakers";
import type { Utterance } from "@/services/ai/speech";
import {
  draftSpeaker,
  segmentWrites,
  speakerWrites,
  type Segment,
} from "@/services/database";
import { translateAudio } from "@/services/translation/rough";

export type TurnDeps = Core & {
  ai: LocalAI;
  audio: RecordAudio;

  speakers: Speakers;
};

export interface Pair {
  nativeLang: InterfaceLanguage;
  otherLang: InterfaceLanguage;
  /** Only the other person is translated, as on a call. */
  oneWay?: boolean;
}

/** The best that the installed models can do toward a language. Whisper alone translates only into English. */
export const reachToward = async (ai: LocalAI, lang: string) =>
  (await ai.canTranslate())
    ? "checked"
    : lang === "en"
      ? "rough"
      : "needs_model";

/** Returns the function that hears, stores and translates one utterance. It gives null for one without words. */
export function createTurnTaker(
  deps: TurnDeps,
  recordId: string,
  { nativeLang, otherLang, oneWay }: Pair,
) {
  const { ai, commit, segments, speakers, system } = deps;
  const speakerIds = new Map<boolean, string>();
  const said: string[] = [];

  async function speakerFor(isMe: boolean) {
    if (speakerIds.has(isMe)) return speakerIds.get(isMe)!;
    const speaker = draftSpeaker(system, { recordId, isMe, confirmed: true });
    await commit([speakerWrites.add(speaker)], recordId);
    speakerIds.set(isMe, speaker.id);
    await speakers.identify(recordId);
    return speaker.id;
  }

  async function translate(line: Segment, to: string) {
    const reach: TranslationState = await reachToward(ai, to);
    if (reach === "needs_model")
      return { translatedText: null, translationState: reach };
    const translatedText = await (reach === "rough"
      ? translateAudio(deps, line)
      : ai.translate(line.text, line.lang, to, said));
    return {
      translatedText,
      translationState: translatedText ? reach : ("failed" as const),
    };
  }

  return async function takeTurn({
    startSample,
    samples,
  }: Utterance): Promise<Segment | null> {
    const { text, lang } = await ai.transcribe(samples, {
      langs: [otherLang, nativeLang].map(baseLanguage),
    });
    if (!text) return null;
    const isMine = !isForeign(lang, nativeLang);
    const to = isMine ? otherLang : nativeLang;
    const line = segments.draft({
      recordId,
      text,
      lang,
      speakerId: await speakerFor(isMine),
      startMs: samplesToMs(startSample),
      endMs: samplesToMs(startSample + samples.length),
    });
    // What was heard shows, and is safe, before it is translated.
    await commit([segmentWrites.add(line)], recordId);

    if (isMine && oneWay) return null;

    const translation = { ...(await translate(line, to)), translatedLang: to };
    said.push(text);
    await commit([segmentWrites.setTranslation(line, translation)], recordId);

    return { ...line, ...translation };
  };
}
