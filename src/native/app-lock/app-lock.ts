import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

/** Whether the device has a passcode, which the lock relies on. */
export const canLock = async () =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for the owner's face, finger or passcode. */
export const verifyOwner = async (promptMessage: string) =>
  (await authenticateAsync({ promptMessage })).success;

/** Android can blank the app switcher's picture only by forbidding screenshots too. */
export function hideFromAppSwitcher(hidden: boolean) {
  if (Platform.OS === "ios")
    return hidden
      ? enableAppSwitcherProtectionAsync(1)
      : disableAppSwitcherProtectionAsync();
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
