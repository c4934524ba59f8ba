import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { BatteryState, getPowerStateAsync } from "expo-battery";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { DiarySystem } from "@/modules/diary-system";

import { createAndroidService } from "./android-service";
import { keepScreenOn } from "./screen";
import type { Background, Power } from "./types";

const TASK = "finish-queue";
const SOONEST_MINUTES = 1;
const LOW_BATTERY = 0.15;

let provideWork: Background["onGrantedTime"];
const work = new Promise<Parameters<Background["onGrantedTime"]>[0]>(
  (resolve) => (provideWork = resolve),
);

// iOS may launch the app for this task, so it is defined before the diary opens.
defineTask(TASK, async () => {
  const expiry = new AbortController();
  const listening = addExpirationListener(() => expiry.abort());
  try {
    const finishWork = await work;
    await finishWork(expiry.signal);
    return BackgroundTaskResult.Success;
  } finally {
    listening.remove();
  }
});

async function power(): Promise<Power> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  if (batteryState !== BatteryState.UNPLUGGED) return "charging";
  // An unknown level is -1.
  return batteryLevel >= 0 && batteryLevel < LOW_BATTERY ? "low" : "battery";
}

export function createPhoneBackground(): Background {
  const shared = { keepScreenOn, power, onGrantedTime: provideWork };
  if (Platform.OS === "android")
    return {
      ...shared,
      ...createAndroidService(),
      platform: "android",
      askForTime: async () => {},
    };
  return {
    ...shared,
    platform: "ios",
    keepAlive: (activity) => DiarySystem.stayAwake(activity !== null),
    onServiceLost: () => () => {},
    async askForTime(wanted) {
      if (wanted)
        await registerTaskAsync(TASK, { minimumInterval: SOONEST_MINUTES });
      // A launch in the background may be for this very task.
      else if (AppState.currentState !== "background")
        await unregisterTaskAsync(TASK);
    },
  };
}
