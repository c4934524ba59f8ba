import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { Text } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";
import { space, themedStyles, TOUCH_TARGET, usePalette } from "@/theme";
import { formatDuration } from "@/utils";
import type { Marker } from "@/services/database";

export const SKIP_MS = 10_000;
const BARS = 56;
const HEIGHT = TOUCH_TARGET;
const TALLEST_BAR = 24;
const EDGE = 4;
const STEPS: Record<string, number | undefined> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
};

interface Props {
  recordId: string;
  durationMs: number;
  positionMs: number;
  markers: Marker[];
  onSeek: (ms: number) => void;
}

/** The record's loudness as bars, with its markers. Tapping or dragging seeks. */
export function Waveform({
  recordId,
  durationMs,
  positionMs,
  markers,
  onSeek,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const { data: peaks } = useDiaryQuery(
    ["waveform", recordId, durationMs],
    [],
    (diary) => diary.audio.waveform(recordId, BARS),
  );

  const span = Math.max(1, width - 2 * EDGE);
  const shownMs = Math.min(durationMs, draggedMs ?? positionMs);
  const xOf = (ms: number) => EDGE + (ms / Math.max(1, durationMs)) * span;
  const msAt = (x: number) =>
    Math.min(1, Math.max(0, (x - EDGE) / span)) * durationMs;
  const bars = useMemo(
    () =>
      Array.from({ length: BARS }, (_, index) => {
        const length = Math.max(0.1, (peaks?.[index] ?? 0) * TALLEST_BAR);
        return `M${EDGE + ((index + 0.5) / BARS) * span} ${(HEIGHT - length) / 2}v${length}`;
      }),
    [peaks, span],
  );
  const played = Math.round((shownMs / Math.max(1, durationMs)) * BARS);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => setDraggedMs(msAt(x)))
    .onUpdate(({ x }) => setDraggedMs(msAt(x)))
    .onFinalize(({ x }) => {
      onSeek(msAt(x));
      setDraggedMs(null);
    });
  const step = (name: string) =>
    STEPS[name] && onSeek(positionMs + STEPS[name] * SKIP_MS);
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) => step(key),
  };

  return (
    <View style={styles.row}>
      <Text variant="caption" tone="soft" tabular maxFontSizeMultiplier={1.3}>
        {formatDuration(shownMs)}
      </Text>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t("record.player.position")}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationMs / 1000)}
          aria-valuenow={Math.floor(shownMs / 1000)}
          aria-valuetext={formatDuration(shownMs)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName)
          }
          {...(keyboard as object)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <Svg
            width={width}
            height={HEIGHT}
            style={styles.drawing}
            strokeLinecap="round"
            strokeWidth={2.5}
          >
            <Path d={bars.slice(0, played).join("")} stroke={palette.accent} />
            <Path
              d={bars.slice(played).join("")}
              stroke={palette.outline}
              strokeOpacity={0.55}
            />
            {markers.map(({ id, atMs }) => (
              <Circle
                key={id}
                cx={xOf(atMs)}
                cy={3}
                r={3}
                fill={palette.caution}
              />
            ))}
            <Line
              x1={xOf(shownMs)}
              x2={xOf(shownMs)}
              y1={7}
              y2={HEIGHT - 7}
              stroke={palette.ink}
              strokeWidth={2}
            />
          </Svg>
        </View>
      </GestureDetector>
      <Text variant="caption" tone="soft" tabular maxFontSizeMultiplier={1.3}>
        {formatDuration(durationMs)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  track: { flex: 1, height: HEIGHT },
  drawing: { position: "absolute", pointerEvents: "none" },
}));
