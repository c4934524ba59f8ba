import AudioLines from "lucide-react-native/icons/audio-lines";
import Mic from "lucide-react-native/icons/mic";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Frost } from "@/components/shared";
import { RecordButton } from "@/components/shared/RecordButton";
import { useRecordAction } from "@/hooks/useRecordAction";
import { useRecorder } from "@/stores/recorder";

import { LevelWave } from "./LevelWave";

/** The Timeline's dock. One tap starts a recording, or returns to the running one. */
export function RecordDock() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const record = useRecordAction();
  const isLive = useRecorder(({ type }) => type === "voice");
  return (
    <View style={{ paddingBottom: bottom }}>
      <Frost />
      <View style={styles.dock}>
        <View style={styles.behind}>
          <LevelWave height={56} />
        </View>
        <RecordButton
          label={t(isLive ? "recorder.backToRecording" : "recorder.record")}
          icon={isLive ? AudioLines : Mic}
          live={isLive}
          onPress={record}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { height: 96, alignItems: "center", justifyContent: "center" },
  behind: { position: "absolute", inset: 0, justifyContent: "center" },
});
