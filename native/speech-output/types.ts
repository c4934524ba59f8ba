export interface SpeechOutput {}
