import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from "expo-secure-store";

import type { Secrets } from "./types";

// This keeps a key out of backups, and lets a question from the watch use it while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const createPhoneSecrets = (): Secrets => ({
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
});
