import { randomUUID } from "expo-crypto";
import { totalMemory } from "expo-device";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Platform } from "react-native";

import { knownTimeZone } from "@/utils";

import type { System } from "./types";

type DiarySystemModule = typeof import("@/modules/diary-system");

// React Native warns only on iOS. Our own module is not there to be loaded in a browser.
const onMemoryWarning = (listener: () => void) =>
  Platform.OS === "android"
    ? (
        require("@/modules/diary-system") as DiarySystemModule
      ).DiarySystem.addListener("onLowMemory", listener)
    : AppState.addEventListener("memoryWarning", listener);

export const createPhoneSystem = (): System => ({
  isComputer: Platform.OS === "web",
  memoryBytes: totalMemory ?? 0,
  // iPhones have two fast cores, and most Android phones four.
  engineThreads: Platform.OS === "ios" ? 2 : 4,
  now: () => new Date(),
  timeZone: () => knownTimeZone(getCalendars()[0].timeZone),
  locales: () => getLocales().map((locale) => locale.languageTag),
  newId: randomUUID,
  inForeground: () => AppState.currentState !== "background",
  listen(listener) {
    const subscriptions = [
      AppState.addEventListener("change", (state) => {
        if (state === "active") listener("foreground");
        if (state === "background") listener("background");
      }),
      onMemoryWarning(() => listener("memory-warning")),
    ];
    // The browser has no memory warning to subscribe to.
    return () =>
      subscriptions.forEach((subscription) => subscription?.remove());
  },
});
