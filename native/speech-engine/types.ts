export interface SpeechEngine {}
