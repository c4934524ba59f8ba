import { BlurView } from "expo-blur";
import { createContext, use, type RefObject } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, space, usePalette, useScheme } from "@/theme";

/** Android blurs only a view that it is pointed at: the screen's content. */
export const FrostTarget = createContext<RefObject<View | null> | undefined>(
  undefined,
);

// Given a target after mounting, the library starts its software blur on Android 11 and older too.
const BLURS_SLOWLY = Platform.OS === "android" && Platform.Version < 31;

/** Fills its parent with frosted glass over the screen's content. */
export function Frost() {
  const { frost } = usePalette();
  return (
    <View style={styles.glass}>
      <BlurView
        blurTarget={use(FrostTarget)}
        blurMethod={BLURS_SLOWLY ? "none" : "dimezisBlurViewSdk31Plus"}
        intensity={50}
        tint={useScheme()}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: frost }]} />
    </View>
  );
}

/** A frosted bar for a screen's `dock`, clear of the home bar. */
export function Dock({ style, ...props }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={{ paddingBottom: bottom }}>
      <Frost />
      <View {...props} style={[styles.dock, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { position: "absolute", inset: 0, pointerEvents: "none" },
  dock: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
