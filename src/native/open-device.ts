import type { Device } from "./device";
import { createPhoneAudioCodec } from "./audio-codec/phone";
import { createPhoneBackground } from "./background/phone";
import { createPhoneBundledAssets } from "./bundled-assets/phone";
import { createPhoneDatabase } from "./database/phone";
import { createPhoneDiagnostics } from "./diagnostics/phone";
import { createPhoneEmbedder } from "./embedder/phone";
import { createPhoneFiles } from "./files/phone";
import { createPhoneHealth } from "./health/phone";
import { createPhoneHttp } from "./http/phone";
import { createPhoneInbox } from "./inbox/phone";
import { createPhoneLanguageModel } from "./language-model/phone";
import { createPhoneLocation } from "./location/phone";
import { createPhoneMicrophone } from "./microphone/phone";
import { createPhoneNotifier } from "./notifier/phone";
import { createPhonePhotoEngine } from "./photo-engine/phone";
import { createPhoneRanker } from "./ranker/phone";
import { createPhoneSecrets } from "./secrets/phone";
import { createPhoneShareSheet } from "./share-sheet/phone";
import { createPhoneSpeechEngine } from "./speech-engine/phone";
import { createPhoneSpeechOutput } from "./speech-output/phone";
import { createPhoneSystem } from "./system/phone";
import { createPhoneVoiceEngine } from "./voice-engine/phone";
import { createPhoneWatchLink } from "./watch-link/phone";

export const openDevice = async (): Promise<Device> => ({
  // First, because it makes the folder in which the database is opened.
  files: createPhoneFiles(),
  audioCodec: createPhoneAudioCodec(),
  background: createPhoneBackground(),
  bundledAssets: createPhoneBundledAssets(),
  database: createPhoneDatabase(),
  diagnostics: createPhoneDiagnostics(),
  embedder: createPhoneEmbedder(),
  health: createPhoneHealth(),
  http: createPhoneHttp(),
  inbox: createPhoneInbox(),
  languageModel: createPhoneLanguageModel(),
  location: createPhoneLocation(),
  microphone: createPhoneMicrophone(),
  notifier: createPhoneNotifier(),
  photoEngine: createPhonePhotoEngine(),
  ranker: createPhoneRanker(),
  secrets: createPhoneSecrets(),
  shareSheet: createPhoneShareSheet(),
  speechEngine: createPhoneSpeechEngine(),
  speechOutput: createPhoneSpeechOutput(),
  system: createPhoneSystem(),
  voiceEngine: createPhoneVoiceEngine(),
  watchLink: createPhoneWatchLink(),
});
