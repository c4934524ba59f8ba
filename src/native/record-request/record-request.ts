import { File, Paths } from "expo-file-system";
import { AppState, Platform, Settings } from "react-native";

// Written by targets/widget/_shared/RecordIntent.swift and targets/android/RecordActivity.kt.
const REQUEST = "recordRequestedAt";
/** An older request is left from a launch that failed, and the user no longer expects it. */
const FRESH_MS = 30_000;

function takeFromDefaults(): number {
  const at = Number(Settings.get(REQUEST) ?? 0);
  if (at) Settings.set({ [REQUEST]: 0 });
  return at;
}

function takeFromFile(): number {
  const file = new File(Paths.cache, REQUEST);
  if (!file.exists) return 0;
  const at = Number(file.textSync());
  file.delete();
  return at;
}

/**
 * Calls back when the user asks for a recording through a widget, a shortcut or Siri. Those leave a note in the
 * app's private storage, which no link and no other app can write. Returns a function that stops listening.
 */
export function onRecordRequest(listener: () => void): () => void {
  const isIos = Platform.OS === "ios";
  function check() {
    if (AppState.currentState !== "active") return;
    const at = isIos ? takeFromDefaults() : takeFromFile();
    if (Math.abs(Date.now() - at) < FRESH_MS) listener();
  }
  const activity = AppState.addEventListener("change", check);
  const watchId = isIos ? Settings.watchKeys(REQUEST, check) : null;
  check();
  return () => {
    activity.remove();
    if (watchId !== null) Settings.clearWatch(watchId);
  };
}
