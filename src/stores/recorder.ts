import { create } from "zustand";

import { IDLE, type RecorderState } from "@/services/recording/recorder";

type RecorderSheetName = "consent" | "denied" | "full";

/** A copy of the recorder's state for the screens, and the sheet that is open about it. */
export const useRecorder = create<
  RecorderState & { sheet: RecorderSheetName | null }
>(() => ({ ...IDLE, sheet: null }));

/** A record's status cannot tell: a killed one also says "recording", until it is recovered. */
export const useIsLive = (id: string) =>
  useRecorder(({ recordId }) => recordId === id);

export const showRecorderSheet = (sheet: RecorderSheetName | null) =>
  useRecorder.setState({ sheet });
