import { chooseVoice } from "./choose-voice";
import type { SpeechOutput } from "./types";

const voiceFor = (lang: string) =>
  chooseVoice(
    speechSynthesis.getVoices().filter((voice) => voice.localService),
    (voice) => voice.lang,
    lang,
  );

export function createBrowserSpeechOutput(): SpeechOutput {
  // The first call only starts the loading of the list.
  speechSynthesis.getVoices();
  return {
    canSpeak: async (lang) => voiceFor(lang) !== undefined,
    speak: (text, lang) =>
      new Promise((end) => {
        const voice = voiceFor(lang);
        if (!voice) return end();
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = voice;
        utterance.onend = utterance.onerror = () => end();
        speechSynthesis.speak(utterance);
      }),
    stop: async () => speechSynthesis.cancel(),
  };
}
