import { router } from "expo-router";
import { useCallback } from "react";

import { haptic } from "@/native/haptics";
import type { Diary } from "@/services";
import { MicrophoneDeniedError } from "@/services/recording/recorder";
import { showFailure } from "@/stores";
import { showRecorderSheet } from "@/stores/recorder";

import { useDiary } from "./useDiary";

export const showMicrophoneFailure = (error: unknown) =>
  error instanceof MicrophoneDeniedError
    ? showRecorderSheet({ name: "denied" })
    : showFailure(error);

/** Runs `start`, which begins a recording, once the user has seen the notice about consent. */
export function afterConsent(
  { settings }: Pick<Diary, "settings">,
  start: () => Promise<unknown>,
) {
  const onAccept = () => start().catch(showMicrophoneFailure);
  return settings.get().consentNoticeSeen
    ? onAccept()
    : showRecorderSheet({ name: "consent", onAccept });
}

/** What a Record button does: start a recording, or return to the running one, or explain why not. */
export function useRecordAction() {
  const diary = useDiary();
  return useCallback(
    () =>
      afterConsent(diary, async () => {
        // iOS gives no haptics while the microphone is open.
        if (diary.recorder.state().phase === "idle") haptic("medium");
        await diary.recorder.start();
        router.navigate("/recorder");
      }),
    [diary],
  );
}
