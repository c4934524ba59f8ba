import type { InterfaceLanguage } from "@/constants";
import type { TranslationState } from "@/models";
import type { Statement } from "@/native";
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
import { translateAudio } from "@/services/translation/audio-translation";
import { asEarlierLine } from "@/services/translation/earlier-line";
import { CONTEXT_LINES, type EarlierLine } from "@/services/ai/translator";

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
export const bestTranslationInto = async (ai: LocalAI, lang: string) =>
  (await ai.can("translate"))
    ? "checked"
    : lang === "en"
      ? "rough"
      : "needs_model";

/** A turn is what one side says before a pause. It is written down, and then translated. */
export function createTurns(
  deps: TurnDeps,
  recordId: string,
  { nativeLang, otherLang, oneWay }: Pair,
) {
  const { ai, commit, segments, speakers, system } = deps;
  const speakerIds = new Map<boolean, string>();
  let said: EarlierLine[] = [];

  async function speakerFor(isMe: boolean) {
    if (speakerIds.has(isMe)) return speakerIds.get(isMe)!;
    const speaker = draftSpeaker(system, { recordId, isMe, confirmed: true });
    await commit([speakerWrites.add(speaker)], recordId);
    speakerIds.set(isMe, speaker.id);
    await speakers.identify(recordId);
    return speaker.id;
  }

  async function translationOf(line: Segment, to: string) {
    const best: TranslationState = await bestTranslationInto(ai, to);
    if (best === "needs_model")
      return { translatedText: null, translationState: best };
    const translatedText = await (best === "rough"
      ? translateAudio(deps, line)
      : ai.translate(line.text, line.lang, to, said));
    return {
      translatedText,
      translationState: translatedText ? best : ("failed" as const),
    };
  }

  return {
    /** Stores the utterance's line together with `writes`. Null for one without words. */
    async writeDown({ startSample, samples }: Utterance, writes: Statement[]) {
      const { text, lang } = await ai.transcribe(samples, {
        langs: [otherLang, nativeLang].map(baseLanguage),
      });
      if (!text) return null;
      const line = segments.draft({
        recordId,
        text,
        lang,
        speakerId: await speakerFor(!isForeign(lang, nativeLang)),
        startMs: samplesToMs(startSample),
        endMs: samplesToMs(startSample + samples.length),
      });
      await commit([segmentWrites.add(line), ...writes], recordId);
      return line;
    },
    /** Null for the user's own line in a one-way session. */
    async translate(line: Segment): Promise<Segment | null> {
      const isMine = !isForeign(line.lang, nativeLang);
      if (isMine && oneWay) return null;
      const to = isMine ? otherLang : nativeLang;
      const translation = {
        ...(await translationOf(line, to)),
        translatedLang: to,
      };
      said = [...said, asEarlierLine({ ...line, ...translation })].slice(
        -CONTEXT_LINES,
      );
      await commit([segmentWrites.setTranslation(line, translation)], recordId);
      return { ...line, ...translation };
    },
  };
}
