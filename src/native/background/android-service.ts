import notifee, {
  AndroidForegroundServiceBehavior,
  AndroidForegroundServiceType,
  type Event,
} from "react-native-notify-kit";

import { DiarySystem } from "@/modules/diary-system";

import { inChannel } from "../notifier/phone";

import type { Background, BackgroundActivity } from "./types";

const START_LIMIT_MS = 5000;
/** The library clears its state some moments after a stop, and would clear a new service's with it. */
const STOP_MS = 300;
/** NotificationEvent.TYPE_FG_TIMEOUT, which the library's TypeScript lacks. */
const TIMED_OUT = 9;

const sleep = (ms: number) => new Promise((done) => setTimeout(done, ms));

async function show({ kind, title, body }: BackgroundActivity) {
  const isRecording = kind === "recording";
  await notifee.displayNotification({
    id: "activity",
    title,
    body,
    android: {
      ...(await inChannel("activity")),
      asForegroundService: true,
      foregroundServiceTypes: [
        isRecording
          ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE
          : // Android's name for, among other things, processing local files.
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      // Work of a few seconds then shows no notification.
      foregroundServiceBehavior: isRecording
        ? AndroidForegroundServiceBehavior.IMMEDIATE
        : AndroidForegroundServiceBehavior.DEFERRED,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

/** One service lasts from the first second of a recording to the end of its jobs. */
export function createAndroidService(): Pick<
  Background,
  "keepAlive" | "onServiceLost"
> {
  /** Set while the service runs. Until it is called, React Native also keeps timers running in the background. */
  let endTask: (() => void) | null = null;
  let onStarted = () => {};

  // The library runs this only once Android has accepted the service.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endTask = resolve;
        onStarted();
      }),
  );

  async function letGo() {
    endTask?.();
    endTask = null;
    await DiarySystem.stayAwake(false);
  }

  return {
    async keepAlive(activity) {
      if (!activity) {
        if (!endTask) return;
        await notifee.stopForegroundService();
        await letGo();
        return void (await sleep(STOP_MS));
      }
      const started = new Promise<void>((done) => (onStarted = done));
      await show(activity);
      if (!endTask) await Promise.race([started, sleep(START_LIMIT_MS)]);
      if (!endTask) throw new Error("The service did not start");
      await DiarySystem.stayAwake(activity.kind !== "waiting");
    },
    onServiceLost(listener) {
      async function onEvent({ type }: Event) {
        if ((type as number) !== TIMED_OUT) return;
        listener();
        await letGo();
      }
      notifee.onBackgroundEvent(onEvent);
      return notifee.onForegroundEvent(onEvent);
    },
  };
}
