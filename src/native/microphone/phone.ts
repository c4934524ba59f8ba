import { fromBase64 } from "@exodus/bytes/base64.js";
import { AudioStudioModule, type RecordingConfig } from "@siteed/audio-studio";
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { SAMPLE_RATE } from "@/constants";
import { DiaryAudio } from "@/modules/diary-audio";
import { asInt16, logged, logFailure } from "@/utils";

import type { Microphone, MicrophoneListener } from "./types";

/** The part of audio-studio's untyped native module that we call. */
interface Studio {
  startRecording(config: RecordingConfig): Promise<unknown>;
  stopRecording(): Promise<unknown>;
  pauseRecording(): void;
  resumeRecording(): void;
  status(): { isPaused: boolean };
  addListener<Event>(
    name: "AudioData" | "onRecordingInterrupted",
    listener: (event: Event) => void,
  ): { remove(): void };
}

const studio: Studio = AudioStudioModule;
const isAndroid = Platform.OS === "android";
// The last samples follow the answer to a stop: Android posts them later, and on iOS an answer overtakes waiting events.
const LAST_SAMPLES_WAIT_MS = 50;
const SECOND_TRY_MS = 300;

const CONFIG: RecordingConfig = {
  sampleRate: SAMPLE_RATE,
  channels: 1,
  encoding: "pcm_16bit",
  interval: 100,
  output: { primary: { enabled: false } },
  // On iOS this keeps capture going in the background. On Android our own foreground service does.
  keepAwake: !isAndroid,
  // The recorder restarts capture itself, the same way on every platform.
  autoResumeAfterInterruption: false,
  deviceDisconnectionBehavior: "pause",
  // Android's reads do not block, so a long buffer adds no delay and rides out a busy phone.
  ...(isAndroid && { bufferDurationSeconds: 1 }),
  android: { audioFocusStrategy: "none" },
  ios: {
    audioSession: {
      category: "PlayAndRecord",
      mode: "Default",
      // Only a mixable session can resume in the background. Earphones play, and the phone's own microphone records.
      categoryOptions: [
        "MixWithOthers",
        "AllowBluetoothA2DP",
        "DefaultToSpeaker",
      ],
    },
  },
};

const EVENTS: Record<string, "interrupted" | "available" | undefined> = {
  audioFocusLoss: "interrupted",
  audioFocusGain: "available",
  phoneCallEnded: "available",
  deviceDisconnected: "available",
  routeChanged: "available",
};

const sleep = (ms: number) => new Promise((done) => setTimeout(done, ms));

/** iOS often refuses the first activation while Siri or another app is still letting go of the audio. */
const start = () =>
  studio.startRecording(CONFIG).catch(async (error: unknown) => {
    logFailure("microphone start", error);
    await sleep(SECOND_TRY_MS);
    return studio.startRecording(CONFIG);
  });

export function createPhoneMicrophone(): Microphone {
  let subscriptions: { remove(): void }[] = [];
  let silencedAt = 0;

  const unsubscribe = () =>
    subscriptions.splice(0).forEach((subscription) => subscription.remove());

  function relay(listener: MicrophoneListener, encoded: string) {
    const samples = asInt16(fromBase64(encoded));
    // During a call Android goes on delivering, but only zeros.
    if (isAndroid && !samples.some(Boolean) && DiaryAudio.isSilenced()) {
      silencedAt = Date.now();
      listener({ type: "interrupted" });
    } else {
      listener({ type: "samples", samples, sampleRate: SAMPLE_RATE });
    }
  }

  return {
    requestPermission: async () =>
      (await getRecordingPermissionsAsync()).granted ||
      (await requestRecordingPermissionsAsync()).granted,
    async open(listener) {
      subscriptions = [
        studio.addListener("AudioData", ({ encoded }: { encoded: string }) =>
          relay(listener, encoded),
        ),
        studio.addListener(
          "onRecordingInterrupted",
          ({ reason }: { reason: string }) => {
            const type = EVENTS[reason];
            if (type) listener({ type });
          },
        ),
      ];
      await start().catch((error: unknown) => {
        unsubscribe();
        throw error;
      });
    },
    async restart() {
      if (isAndroid) {
        // A silenced stream is alive, and its sound returns by itself.
        if (Date.now() - silencedAt < 1000) return;
        // After a refused start there is nothing to stop.
        await studio.stopRecording().catch(logged("microphone stopRecording"));
        await studio.startRecording(CONFIG);
      } else {
        // A stop would give up the session, and with it the right to run in the background.
        studio.pauseRecording();
        studio.resumeRecording();
        if (studio.status().isPaused) throw new Error("iOS refused to resume");
      }
    },
    async close() {
      try {
        await studio.stopRecording();
        await sleep(LAST_SAMPLES_WAIT_MS);
      } finally {
        unsubscribe();
      }
    },
  };
}
