import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { IconButton, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { RecordView } from "@/services/library/timeline";
import type { Playback } from "@/stores/playback";
import { space, TOUCH_TARGET } from "@/theme";

import { SKIP_MS, Waveform } from "./Waveform";

interface Props {
  view: RecordView;
  playback: Playback;
  onPlay: () => void;
  onMove: () => void;
  onLocate: () => void;
}

export function Player({
  view: { record, markers, segments },
  playback,
  onPlay,
  onMove,
  onLocate,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { positionMs, playing, speed } = useStore(playback.store);
  const durationMs = record.durationMs ?? 0;
  const speedText = `${format.number(speed)}×`;

  function seek(ms: number) {
    void playback.seek(Math.min(durationMs, Math.max(0, ms)));
    onMove();
  }

  function toggle() {
    if (playing) return playback.pause();
    onPlay();
    return playback.play(durationMs);
  }

  return (
    <View>
      <Waveform
        recordId={record.id}
        durationMs={durationMs}
        positionMs={positionMs}
        markers={markers}
        onSeek={seek}
      />
      <View style={styles.controls}>
        <Tappable
          round
          aria-label={t("record.player.speed", { speed: speedText })}
          onPress={playback.nextSpeed}
          style={styles.side}
        >
          <Text
            variant="action"
            tone={speed === 1 ? "soft" : "accent"}
            maxFontSizeMultiplier={1.3}
          >
            {speedText}
          </Text>
        </Tappable>
        <View style={styles.transport}>
          <IconButton
            icon={RotateCcw}
            size={22}
            label={t("record.player.back")}
            onPress={() => seek(positionMs - SKIP_MS)}
          />
          <IconButton
            solid
            filled
            icon={playing ? Pause : Play}
            size={20}
            label={t(playing ? "record.player.pause" : "record.player.play")}
            onPress={toggle}
            style={styles.play}
          />
          <IconButton
            icon={RotateCw}
            size={22}
            label={t("record.player.forward")}
            onPress={() => seek(positionMs + SKIP_MS)}
          />
        </View>
        <View style={styles.side}>
          {segments.length > 0 && (
            <IconButton
              icon={LocateFixed}
              size={20}
              tone="soft"
              label={t("record.player.locate")}
              onPress={onLocate}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  side: {
    width: 52,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  transport: { flexDirection: "row", alignItems: "center", gap: space.lg },
  play: { width: 52, height: 52 },
});
