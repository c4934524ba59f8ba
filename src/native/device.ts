import type { AudioCodec } from "./audio-codec/types";
import type { Background } from "./background/types";
import type { BundledAssets } from "./bundled-assets/types";
import type { Database } from "./database/types";
import type { Diagnostics } from "./diagnostics/types";
import type { Embedder } from "./embedder/types";
import type { Files } from "./files/types";
import type { Health } from "./health/types";
import type { Http } from "./http/types";
import type { Inbox } from "./inbox/types";
import type { LanguageModel } from "./language-model/types";
import type { Location } from "./location/types";
import type { Microphone } from "./microphone/types";
import type { Notifier } from "./notifier/types";
import type { PhotoEngine } from "./photo-engine/types";
import type { Secrets } from "./secrets/types";
import type { ShareSheet } from "./share-sheet/types";
import type { SpeechEngine } from "./speech-engine/types";
import type { SpeechOutput } from "./speech-output/types";
import type { System } from "./system/types";
import type { VoiceEngine } from "./voice-engine/types";
import type { WatchLink } from "./watch-link/types";

/** Everything that the services need from a phone or a computer. */
export interface Device {
  audioCodec: AudioCodec;
  background: Background;
  bundledAssets: BundledAssets;
  database: Database;
  diagnostics: Diagnostics;
  embedder: Embedder;
  files: Files;
  health: Health;
  http: Http;
  inbox: Inbox;
  languageModel: LanguageModel;
  location: Location;
  microphone: Microphone;
  notifier: Notifier;
  photoEngine: PhotoEngine;
  secrets: Secrets;
  shareSheet: ShareSheet;
  speechEngine: SpeechEngine;
  speechOutput: SpeechOutput;
  system: System;
  voiceEngine: VoiceEngine;
  watchLink: WatchLink;
}
