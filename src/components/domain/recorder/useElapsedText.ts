import { useRecorder } from "@/stores/recorder";
import { formatDuration } from "@/utils";

/** The timer's text, which changes once a second. */
export const useElapsedText = () =>
  useRecorder(({ elapsedMs }) => formatDuration(elapsedMs));
