import { router, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { goBack } from "@/components/shared";
import { AboveSheets, Banner, Icon, Tappable, Text } from "@/components/ui";
import { useDiary } from "@/hooks";
import { useRecordAction } from "@/hooks/useRecordAction";
import { onRecordRequest } from "@/native/record-request/record-request";
import type { Stopped } from "@/services/recording/recorder";
import { showMessage } from "@/stores";
import { showRecorderSheet, useRecorder } from "@/stores/recorder";
import { space, themedStyles, TOUCH_TARGET } from "@/theme";

import { RecorderSheets } from "./RecorderSheets";
import { useElapsedText } from "./useElapsedText";

function useFollowRecorder(isOnRecorder: boolean) {
  const { t } = useTranslation();
  const { recorder, system } = useDiary();

  useEffect(() => {
    // Out of sight, nothing is drawn ten times a second.
    const copyState = () => {
      if (system.inForeground()) useRecorder.setState(recorder.state());
    };
    const onSaved = ({ problem }: Stopped) => {
      if (problem) showRecorderSheet({ name: "stopped", problem });
    };
    copyState();
    recorder.events.on("state", copyState);
    recorder.events.on("saved", onSaved);
    const stopListening = system.listen(copyState);
    return () => {
      recorder.events.off("state", copyState);
      recorder.events.off("saved", onSaved);
      stopListening();
    };
  }, [recorder, system]);

  useEffect(() => {
    if (!isOnRecorder) return;
    const leave = ({ recordId }: Stopped) => {
      if (recordId) return router.replace(`/record/${recordId}`);
      showMessage(t("recorder.nothingRecorded"));
      goBack();
    };
    recorder.events.on("stopped", leave);
    return () => recorder.events.off("stopped", leave);
  }, [recorder, isOnRecorder, t]);
}

function RunningBar({
  top,
  onHeight,
}: {
  top: number;
  onHeight: (height: number) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = useRecorder((state) => state.phase);
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingTop: top }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <StatusBar style="light" />
      <Tappable
        accessibilityHint={t("recorder.backToRecording")}
        onPress={() => router.navigate("/recorder")}
        style={styles.row}
      >
        <Text variant="action" tone="onAccent" style={styles.phase}>
          {t(`recorder.phase.${phase}`)}
        </Text>
        <Text variant="action" tone="onAccent" tabular>
          {useElapsedText()}
        </Text>
        <Icon glyph={ChevronRight} size={18} tone="onAccent" />
      </Tappable>
    </View>
  );
}

const SHEETS = <RecorderSheets />;

/** Wraps the routes, since a recording outlives every screen. Above any other screen, a bar leads back to it. */
export function RecorderHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const path = usePathname();
  const isOnRecorder = path === "/recorder";
  const isOnInterpreter = path === "/interpreter";
  // Not at once, or it would flash while the Recorder is opening.
  const isAway = useRecorder(
    ({ elapsedMs, type }) =>
      elapsedMs > 300 &&
      !(type === "interpreter" ? isOnInterpreter : isOnRecorder),
  );
  const [barHeight, setBarHeight] = useState(0);
  const banner = useMemo(
    () => ({ height: isAway ? barHeight : 0, topInset: insets.top }),
    [isAway, barHeight, insets.top],
  );
  const record = useRecordAction();
  useFollowRecorder(isOnRecorder);
  useEffect(() => onRecordRequest(() => void record()), [record]);
  return (
    <>
      {isAway && <RunningBar top={insets.top} onHeight={setBarHeight} />}
      <SafeAreaInsetsContext value={isAway ? { ...insets, top: 0 } : insets}>
        <Banner value={banner}>
          <AboveSheets value={SHEETS}>{children}</AboveSheets>
        </Banner>
      </SafeAreaInsetsContext>
      {SHEETS}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.accent },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  phase: { flex: 1 },
}));
