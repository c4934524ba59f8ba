import { create } from "zustand";

import type { Problem } from "@/localization";
import { IDLE, type RecorderState } from "@/services/recording/recorder";

export type RecorderSheet =
  | { name: "consent"; onAccept: () => unknown }
  | { name: "denied" }
  | { name: "stopped"; problem: Problem };

/** A copy of the recorder's state for the screens, and the sheet that is open about it. */
export const useRecorder = create<
  RecorderState & { sheet: RecorderSheet | null }
>(() => ({ ...IDLE, sheet: null }));

/** A record's status cannot tell: a killed one also says "recording", until it is recovered. */
export const useIsLive = (id: string) =>
  useRecorder(({ recordId }) => recordId === id);

export const showRecorderSheet = (sheet: RecorderSheet | null) =>
  useRecorder.setState({ sheet });
