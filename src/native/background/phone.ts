import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";
import notifee, { AndroidForegroundServiceType } from "react-native-notify-kit";

import { DiaryAudio } from "@/modules/diary-audio";

import { inChannel } from "../notifier/phone";

import type { Background, BackgroundActivity } from "./types";

const TASK = "finish-queue";
const SOONEST_MINUTES = 1;

const SERVICE_TYPES = {
  recording: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  // Android's name for, among other things, processing local files.
  working: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
};

let provideWork: Background["onGrantedTime"];
const work = new Promise<() => Promise<void>>((resolve) => {
  provideWork = resolve;
});

// iOS may launch the app for this task, so it is defined before the diary opens.
defineTask(TASK, async () => {
  const finishQueue = await work;
  await finishQueue();
  return BackgroundTaskResult.Success;
});

/** One service lasts from the first second of a recording to the end of its jobs, since Android starts none from the background. */
async function announceOnAndroid(activity: BackgroundActivity | null) {
  if (!activity) return notifee.stopForegroundService();
  await notifee.displayNotification({
    id: "activity",
    title: activity.title,
    body: activity.body,
    android: {
      ...(await inChannel("activity")),
      asForegroundService: true,
      foregroundServiceTypes: [SERVICE_TYPES[activity.kind]],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

/** A recording lives on its audio session. Jobs get half a minute at once, and more when the phone is idle. */
async function announceOnIos(activity: BackgroundActivity | null) {
  if (activity?.kind === "working")
    await registerTaskAsync(TASK, { minimumInterval: SOONEST_MINUTES });
  else if (AppState.currentState === "active") await unregisterTaskAsync(TASK);
}

export function createPhoneBackground(): Background {
  const isAndroid = Platform.OS === "android";
  // While this task is unsettled, React Native also keeps timers running in the background.
  if (isAndroid) notifee.registerForegroundService(() => new Promise(() => {}));
  return {
    onGrantedTime: provideWork,
    async announce(activity) {
      await DiaryAudio.stayAwake(activity !== null);
      await (isAndroid ? announceOnAndroid : announceOnIos)(activity);
    },
  };
}
