import { router } from "expo-router";
import { useCallback } from "react";

import { haptic } from "@/native/haptics";
import { MicrophoneDeniedError } from "@/services/recording/recorder";
import { showFailure } from "@/stores";
import { showRecorderSheet } from "@/stores/recorder";

import { useDiary } from "./useDiary";

/** What a Record button does: start a recording, or return to the running one, or explain why not. */
export function useRecordAction() {
  const { recorder, settings } = useDiary();
  return useCallback(async () => {
    const isIdle = recorder.state().phase === "idle";
    if (isIdle && !settings.get().consentNoticeSeen)
      return showRecorderSheet("consent");
    // iOS gives no haptics while the microphone is open.
    if (isIdle) haptic("medium");
    try {
      await recorder.start();
      router.navigate("/recorder");
    } catch (error) {
      if (error instanceof MicrophoneDeniedError) showRecorderSheet("denied");
      else showFailure(error);
    }
  }, [recorder, settings]);
}
