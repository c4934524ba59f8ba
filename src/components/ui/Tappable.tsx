import type { Ref } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { usePalette } from "@/theme";

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** The ripple is a circle that may leave the bounds. */
  round?: boolean;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It ripples on Android and dims elsewhere. */
export function Tappable({ style, round, ...props }: TappableProps) {
  const { ripple } = usePalette();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: ripple, borderless: round, foreground: !round }}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && Platform.OS !== "android" && { opacity: 0.7 },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
