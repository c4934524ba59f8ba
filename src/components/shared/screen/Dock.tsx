import { useId } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { COLUMN_WIDTH, space, usePalette } from "@/theme";

const FADE_HEIGHT = 32;
/** Opacities from the top down. They ease out, since the eye finds an edge where a straight ramp ends. */
const FADE = [0, 0.2, 0.55, 0.87, 1];

function Fade() {
  const { page } = usePalette();
  const id = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            {FADE.map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / (FADE.length - 1)}
                stopColor={page}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${id})`} />
      </Svg>
      <View style={[styles.ground, { backgroundColor: page }]} />
    </View>
  );
}

/** A screen's `dock`, clear of the home bar. The content fades out above it. */
export function Dock({ style, ...props }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: bottom }}>
      <Fade />
      <View {...props} style={[styles.dock, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    top: space.sm - FADE_HEIGHT,
    bottom: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
  ground: { flex: 1, marginTop: -1 },
  dock: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
