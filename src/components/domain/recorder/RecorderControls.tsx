import Bookmark from "lucide-react-native/icons/bookmark";
import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { Dock, DockButton } from "@/components/shared";
import { RecordButton } from "@/components/shared/RecordButton";
import { useAction, useDiary } from "@/hooks";
import { useRecordAction } from "@/hooks/useRecordAction";
import { haptic } from "@/native/haptics";
import { useRecorder } from "@/stores/recorder";
import { formatDuration } from "@/utils";

export function RecorderControls() {
  const { t } = useTranslation();
  const { recorder } = useDiary();
  const phase = useRecorder((state) => state.phase);
  const record = useRecordAction();
  const isPaused = phase === "paused";

  const [mark] = useAction(async () => {
    const marker = await recorder.mark();
    if (!marker) return;
    haptic("tick");
    AccessibilityInfo.announceForAccessibility(
      t("recorder.markedAt", { time: formatDuration(marker.atMs) }),
    );
  });
  const [togglePause] = useAction(isPaused ? recorder.resume : recorder.pause);
  const [stop] = useAction(() => {
    haptic("light");
    return recorder.stop();
  });

  return (
    <Dock style={styles.row}>
      {phase === "idle" ? (
        <RecordButton
          label={t("recorder.record")}
          icon={Mic}
          onPress={record}
        />
      ) : (
        <>
          <DockButton
            label={t("recorder.marker")}
            icon={Bookmark}
            onPress={mark}
          />
          <RecordButton
            label={t("recorder.stop")}
            icon={Square}
            live
            filled
            onPress={stop}
          />
          <DockButton
            label={t(isPaused ? "recorder.resume" : "recorder.pause")}
            icon={isPaused ? Mic : Pause}
            onPress={togglePause}
          />
        </>
      )}
    </Dock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
});
