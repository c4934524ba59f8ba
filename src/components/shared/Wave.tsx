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
const SILENT_SIZE = 1.5;
const SETTLE_MS = 2000;

interface StrandProps {
  strand: (typeof STRANDS)[number];
  width: number;
  height: number;
  travel: SharedValue<number>;
  swell: SharedValue<number>;
}

function Strand({ strand, width, height, travel, swell }: StrandProps) {
  const palette = usePalette();
  const animatedProps = useAnimatedProps(() => {
    const loud = swell.get();
    const middle = height / 2 + strand.lift * (1 - loud);
    const turns = 2 * Math.PI * strand.cycles * (1 + loud / 2);
    const shift = (travel.get() + 2) * strand.pace;
    let d = "";
    for (let step = 0; step <= STEPS; step++) {
      const along = step / STEPS;
      const bulge = Math.sin(Math.PI * along) ** 2 * loud * (height / 2 - 4);
      const y =
        middle +
        strand.size *
          (SILENT_SIZE + bulge) *
          Math.sin(turns * (along - 0.5) - shift);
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
  /** The microphone's level from 0 to 1. */
  level: number;
}

/** Three flowing lines. Only a change of level moves them, so a silent wave costs no battery. */
export function Wave({ height, level }: Props) {
  const [width, setWidth] = useState(0);
  const travel = useSharedValue(0);
  const swell = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const duration = level > swell.get() ? 200 : 700;
    swell.set(withTiming(level, { duration, easing }));
    travel.set(
      withTiming(travel.get() + 2 + 22 * level, {
        duration: SETTLE_MS,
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
              {...{ strand, width, height, travel, swell }}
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
