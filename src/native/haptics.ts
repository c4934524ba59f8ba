import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

import { logged } from "@/utils";

const FEEDBACK = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  tick: selectionAsync,
};

/** A device that cannot vibrate is no reason to fail an action. */
export function haptic(kind: keyof typeof FEEDBACK) {
  FEEDBACK[kind]().catch(logged("haptics"));
}
