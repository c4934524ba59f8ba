import { DiaryError, i18n } from "@/localization";
import { writeClipboard } from "@/native/clipboard";
import { haptic } from "@/native/haptics";

import { showFailure, showMessage } from "./messages";

/** Copies, and says so in the message pill. It never rejects. */
export async function copyText(text: string) {
  try {
    if (!(await writeClipboard(text))) throw new DiaryError("common.notCopied");
    haptic("tick");
    showMessage(i18n.t("common.copied"));
  } catch (error) {
    showFailure(error);
  }
}
