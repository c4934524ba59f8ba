import { router } from "expo-router";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Import from "lucide-react-native/icons/import";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Dock, DockButton } from "@/components/shared";
import { RecordButton } from "@/components/shared/RecordButton";
import { useRecordAction } from "@/hooks/useRecordAction";
import { useRecorder } from "@/stores/recorder";

/** The Timeline's dock. One tap starts a recording, or returns to the running one. */
export function RecordDock({ onType }: { onType: () => void }) {
  const { t } = useTranslation();
  const record = useRecordAction();
  const isLive = useRecorder(({ type }) => type === "voice");
  return (
    <Dock style={styles.row}>
      <DockButton
        label={t("timeline.note.type")}
        icon={PenLine}
        onPress={onType}
      />
      <RecordButton
        label={t(isLive ? "recorder.backToRecording" : "recorder.record")}
        icon={isLive ? AudioLines : Mic}
        live={isLive}
        onPress={record}
      />
      <DockButton
        label={t("timeline.import")}
        icon={Import}
        onPress={() => router.push("/import")}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
