import { BlurView } from "expo-blur";
import type { RefObject } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { usePalette, useScheme } from "@/theme";

// Given a target after mounting, the library starts its software blur on Android 11 and older too.
const BLURS_SLOWLY = Platform.OS === "android" && Platform.Version < 31;
const TINT_OPACITY = 0.8;

export interface FrostProps {
  /** Android blurs only a view that it is pointed at. */
  content: RefObject<View | null>;
  scrolled: boolean;
}

/** Fills its parent with the page's colour, which turns to frosted glass once content has scrolled under it. */
export function Frost({ content, scrolled }: FrostProps) {
  const { page } = usePalette();
  const tint = useAnimatedStyle(() => ({
    opacity: withTiming(scrolled ? TINT_OPACITY : 1, { duration: 200 }),
  }));
  return (
    <View style={styles.glass}>
      <BlurView
        blurTarget={content}
        blurMethod={BLURS_SLOWLY ? "none" : "dimezisBlurViewSdk31Plus"}
        intensity={50}
        tint={useScheme()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: page }, tint]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { position: "absolute", inset: 0, pointerEvents: "none" },
});
