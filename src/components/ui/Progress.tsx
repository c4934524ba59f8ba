import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { corner, themedStyles } from "@/theme";

import { useTone, type Tone } from "./Text";

/** `value` runs from 0 to 1. */
export function ProgressBar({
  value,
  label,
}: {
  value: number;
  label: string;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

interface SpinnerProps {
  size?: number;
  tone?: Tone;
  /** Text beside it already says what is going on. */
  decorative?: boolean;
}

export function Spinner({
  size = 24,
  tone = "accent",
  decorative,
}: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size={size}
      color={useTone(tone)}
      aria-hidden={decorative}
      aria-label={t("common.loading")}
    />
  );
}

/** Stands in for text that is on its way. */
export function Skeleton({ lines = 2 }: { lines?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 1000 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.bars, pulse]}
    >
      {Array.from({ length: lines }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, index === lines - 1 && styles.lastBar]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 4,
    borderRadius: corner.round,
    overflow: "hidden",
    backgroundColor: palette.accentWash,
  },
  done: {
    height: 4,
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
  bars: { gap: 6 },
  bar: {
    height: 16,
    borderRadius: corner.tight,
    backgroundColor: palette.fill,
  },
  lastBar: { width: "60%" },
}));
