export interface Microphone {}
