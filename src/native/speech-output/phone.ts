import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { DiaryAudio } from "@/modules/diary-audio";
import { logged } from "@/utils";

import { chooseVoice } from "./choose-voice";
import type { SpeechOutput } from "./types";

// expo-speech does not pass on which Android voices need the network. Google's and Samsung's names tell.
const OFFLINE_ON_ANDROID = /-local$|-SMT/;
const NOVELTY_ON_IOS = /\.speech\.synthesis\.voice\.|\.eloquence\./;

async function voiceFor(lang: string) {
  // On Android this rejects once an activity has been destroyed, which shuts the engine down until the next launch.
  const voices = await Speech.getAvailableVoicesAsync().catch(
    logged("speech-output getAvailableVoicesAsync", []),
  );
  const usable = voices.filter(({ identifier }) =>
    Platform.OS === "android"
      ? OFFLINE_ON_ANDROID.test(identifier)
      : !NOVELTY_ON_IOS.test(identifier),
  );
  const enhanced = usable.filter(
    ({ quality }) => quality === Speech.VoiceQuality.Enhanced,
  );
  return chooseVoice([...enhanced, ...usable], (voice) => voice.language, lang);
}

export const createPhoneSpeechOutput = (): SpeechOutput => ({
  canSpeak: async (lang) => (await voiceFor(lang)) !== undefined,
  async speak(text, lang) {
    const voice = await voiceFor(lang);
    if (!voice) return;
    if (Platform.OS === "ios") DiaryAudio.ignoreSilentSwitch();
    await new Promise<void>((end) =>
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        voice: voice.identifier,
        onDone: end,
        onStopped: end,
        onError: () => end(),
      }),
    );
  },
  stop: Speech.stop,
});
