export interface VoiceEngine {}
