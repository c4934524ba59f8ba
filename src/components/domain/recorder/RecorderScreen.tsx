import { Redirect } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/shared";
import { Chip, Notice, Text, Wrap } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";
import { useRecorder } from "@/stores/recorder";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { LevelWave } from "./LevelWave";
import { LiveText } from "./LiveText";
import { RecorderControls } from "./RecorderControls";
import { useElapsedText } from "./useElapsedText";

const MARKERS_SHOWN = 4;
const WAVE_HEIGHT = 96;

function Timer() {
  return (
    <Text role="timer" variant="timer" center tabular>
      {useElapsedText()}
    </Text>
  );
}

function LatestMarkers({ recordId }: { recordId: string }) {
  const { data: markers } = useDiaryQuery(
    ["live-markers", recordId],
    [`record:${recordId}`],
    ({ records }) => records.markers(recordId),
  );
  if (!markers?.length) return null;
  return (
    <Wrap style={styles.markers}>
      {markers.slice(-MARKERS_SHOWN).map(({ id, atMs }) => (
        <Chip
          key={id}
          label={formatDuration(atMs)}
          icon={Bookmark}
          tone="accent"
        />
      ))}
    </Wrap>
  );
}

export function RecorderScreen() {
  const { t } = useTranslation();
  const phase = useRecorder((state) => state.phase);
  const recordId = useRecorder((state) => state.recordId);
  const storageIsLow = useRecorder((state) => state.storageIsLow);
  const type = useRecorder((state) => state.type);
  const isCut = phase === "interrupted" || phase === "stalled";
  if (type === "interpreter") return <Redirect href="/interpreter" />;
  return (
    <Screen title={t("recorder.title")} dock={<RecorderControls />}>
      <View style={styles.heading}>
        <Timer />
        <Text
          aria-live="polite"
          variant="label"
          tone={isCut ? "caution" : phase === "recording" ? "accent" : "soft"}
          center
        >
          {t(`recorder.phase.${phase}`)}
        </Text>
      </View>
      <View role="img" aria-label={t("recorder.level")} style={styles.wave}>
        {phase !== "idle" && <LevelWave height={WAVE_HEIGHT} />}
      </View>
      {isCut && <Notice tone="caution" text={t(`recorder.hint.${phase}`)} />}
      {storageIsLow && (
        <Notice tone="caution" text={t("recorder.storageLow")} />
      )}
      {recordId ? (
        <>
          <LiveText recordId={recordId} />
          <LatestMarkers recordId={recordId} />
        </>
      ) : (
        <Text variant="detail" tone="soft" center>
          {t("recorder.hint.ready")}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, gap: space.xs },
  wave: { height: WAVE_HEIGHT, marginHorizontal: -space.lg },
  markers: { justifyContent: "center", rowGap: space.sm },
});
