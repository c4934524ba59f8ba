import { Platform, Share } from "react-native";

import { copyText } from "@/stores";

/** Hands text to the share sheet as the body of a message. A computer has no such sheet, so there it is copied. */
export const shareMessage = (message: string) =>
  Platform.OS === "web" ? copyText(message) : Share.share({ message });
