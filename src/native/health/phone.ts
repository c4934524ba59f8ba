import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import type { Health } from "./types";

const TASK = "health-check";
const SOONEST_MINUTES = 15;

type Check = (() => Promise<void>) | null;

let provideCheck: (check: Check) => void;
let latestCheck = new Promise<Check>((resolve) => {
  provideCheck = resolve;
});

// The system may launch the app for this task, so it is defined before the diary opens.
defineTask(TASK, async () => {
  await (
    await latestCheck
  )?.();
  return BackgroundTaskResult.Success;
});

// Each library loads only on its own platform, and only once the helper is on.
const store = (): typeof import("./health-kit").store =>
  (Platform.OS === "ios"
    ? require("./health-kit")
    : require("./health-connect")
  ).store;

export const createPhoneHealth = (): Health => ({
  requestAccess: async () => store().requestAccess(),
  steps: async (span) => store().steps(span),
  heartRate: async (span) => store().heartRate(span),
  sleep: async (span) => store().sleep(span),
  async checkInBackground(check) {
    provideCheck(check);
    latestCheck = Promise.resolve(check);
    if (check)
      await registerTaskAsync(TASK, { minimumInterval: SOONEST_MINUTES });
    else await unregisterTaskAsync(TASK);
  },
});
