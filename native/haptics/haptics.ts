import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const FEEDBACK = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  tick: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A device that cannot vibrate is no reason to fail an action. */
export function haptic(kind: keyof typeof FEEDBACK) {
  FEEDBACK[kind]().catch(() => {});
}
