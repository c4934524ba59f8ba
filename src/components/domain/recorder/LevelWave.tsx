import { useIsFocused } from "expo-router";

import { Wave } from "@/components/shared/Wave";
import { useRecorder } from "@/stores/recorder";

/** The wave, following the microphone while its screen is the one in sight. */
export function LevelWave({ height }: { height: number }) {
  const isFocused = useIsFocused();
  const level = useRecorder((state) => (isFocused ? state.level : 0));
  return <Wave height={height} level={level} />;
}
