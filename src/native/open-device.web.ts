import { createBrowserBackground } from "./background/browser";
import { connectBridge } from "./bridge/browser";
import type { Device } from "./device";
import { createBrowserHealth } from "./health/browser";
import { createBrowserInbox } from "./inbox/browser";
import { createBrowserLocation } from "./location/browser";
import { createBrowserMicrophone } from "./microphone/browser";
import { createBrowserNotifier } from "./notifier/browser";
import { createBrowserShareSheet } from "./share-sheet/browser";
import { createBrowserSpeechOutput } from "./speech-output/browser";
import { createPhoneSystem } from "./system/phone";
import { createBrowserWatchLink } from "./watch-link/browser";

export async function openDevice(): Promise<Device> {
  const { abilities, computer } = await connectBridge();
  return {
    ...abilities,
    background: createBrowserBackground(),
    health: createBrowserHealth(),
    inbox: createBrowserInbox(abilities.files),
    location: createBrowserLocation(),
    microphone: createBrowserMicrophone(),
    notifier: createBrowserNotifier(),
    shareSheet: createBrowserShareSheet(abilities.files),
    speechOutput: createBrowserSpeechOutput(),
    system: { ...createPhoneSystem(), ...computer },
    watchLink: createBrowserWatchLink(),
  };
}
