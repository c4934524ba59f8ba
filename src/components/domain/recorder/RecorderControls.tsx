import Bookmark from "lucide-react-native/icons/bookmark";
import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { Dock } from "@/components/shared";
import { RecordButton } from "@/components/shared/RecordButton";
import { Icon, Tappable, Text, type Glyph } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import { useRecordAction } from "@/hooks/useRecordAction";
import { haptic } from "@/native/haptics";
import { useRecorder } from "@/stores/recorder";
import { corner, space, themedStyles } from "@/theme";
import { formatDuration } from "@/utils";

interface SideButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
}

function SideButton({ label, icon, onPress }: SideButtonProps) {
  const styles = useStyles();
  return (
    <Tappable round onPress={() => onPress()} style={styles.side}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={22} />
      </View>
      <Text variant="caption" tone="soft" center>
        {label}
      </Text>
    </Tappable>
  );
}

export function RecorderControls() {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <SideButton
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
          <SideButton
            label={t(isPaused ? "recorder.resume" : "recorder.pause")}
            icon={isPaused ? Mic : Pause}
            onPress={togglePause}
          />
        </>
      )}
    </Dock>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 112,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  // The margin puts the discs, not the discs with their labels, in line with Stop.
  side: { flex: 1, alignItems: "center", gap: space.xs, marginTop: 21 },
  disc: {
    padding: 15,
    borderRadius: corner.round,
    backgroundColor: palette.fill,
  },
}));
