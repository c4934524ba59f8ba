/** The system's voices. Only those that work offline are used, so that no text leaves the device. */
export interface SpeechOutput {
  canSpeak(lang: string): Promise<boolean>;
  /** Resolves when the speech has ended, was stopped or has failed, and at once where there is no voice. */
  speak(text: string, lang: string): Promise<void>;
  stop(): Promise<void>;
}
