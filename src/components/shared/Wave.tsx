import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { usePalette } from "@/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STRANDS = [
  { color: "orange", width: 3, cycles: 2.2, lift: -3.2, size: 0.55, pace: 0.6 },
  { color: "accent", width: 2.8, cycles: 3.1, lift: 0, size: 0.8, pace: 1 },
  { color: "cyan", width: 2.5, cycles: 2.5, lift: 3.6, size: 1, pace: 1.3 },
] as const;
const STEPS = 64;
const RESTING_SIZE = 10;
const SILENT_SIZE = 1.5;
const SETTLE_MS = 4000;

interface StrandProps {
  strand: (typeof STRANDS)[number];
  width: number;
  height: number;
  travel: SharedValue<number>;
  /** From 0 at rest to 1 while listening. */
  alertness: SharedValue<number>;
  swell: SharedValue<number>;
}

function Strand({
  strand,
  width,
  height,
  travel,
  alertness,
  swell,
}: StrandProps) {
  const palette = usePalette();
  const animatedProps = useAnimatedProps(() => {
    const alert = alertness.get();
    const loud = swell.get();
    const base = RESTING_SIZE + (SILENT_SIZE - RESTING_SIZE) * alert;
    const middle = height / 2 + strand.lift * (1 - loud);
    const turns = 2 * Math.PI * strand.cycles * (1 + loud / 2);
    const shift = (travel.get() + 2) * strand.pace;
    let d = "";
    for (let step = 0; step <= STEPS; step++) {
      const along = step / STEPS;
      const bulge = Math.sin(Math.PI * along) ** 2 * loud * (height / 2 - 4);
      const y =
        middle +
        strand.size * (base + bulge) * Math.sin(turns * (along - 0.5) - shift);
      d += `${step ? "L" : "M"}${(along * width).toFixed(1)} ${y.toFixed(1)}`;
    }
    return { d };
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={palette[strand.color]}
      strokeWidth={strand.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={0.8}
    />
  );
}

interface Props {
  height: number;
  /** The microphone's level from 0 to 1, or null at rest. */
  level: number | null;
}

/** Three flowing lines. Only a change of level moves them, so a resting wave costs no battery. */
export function Wave({ height, level }: Props) {
  const [width, setWidth] = useState(0);
  const travel = useSharedValue(0);
  const alertness = useSharedValue(0);
  const swell = useSharedValue(0);
  const isListening = level !== null;

  useEffect(() => {
    alertness.set(withTiming(isListening ? 1 : 0, { duration: 400 }));
  }, [isListening, alertness]);
  useEffect(() => {
    const loud = level ?? 0;
    const easing = Easing.out(Easing.quad);
    const duration = loud > swell.get() ? 200 : 700;
    swell.set(withTiming(loud, { duration, easing }));
    travel.set(
      withTiming(travel.get() + 2 + 22 * loud, {
        duration: level === null ? SETTLE_MS : SETTLE_MS / 2,
        easing,
      }),
    );
  }, [level, swell, travel]);

  return (
    <View
      aria-hidden
      style={[styles.band, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {STRANDS.map((strand) => (
            <Strand
              key={strand.color}
              {...{ strand, width, height, travel, alertness, swell }}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignSelf: "stretch", overflow: "hidden", pointerEvents: "none" },
});
