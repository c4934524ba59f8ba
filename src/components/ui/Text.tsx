import {
  Platform,
  Text as NativeText,
  type TextProps as NativeProps,
} from "react-native";

import { TYPE_SCALE, usePalette, type Palette, type TypeRole } from "@/theme";

const TONES = {
  ink: "ink",
  soft: "softInk",
  faint: "faintInk",
  accent: "accentInk",
  good: "goodInk",
  caution: "cautionInk",
  danger: "dangerInk",
  onAccent: "onAccent",
  onInverted: "onInverted",
} satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONES;

export const useTone = (tone: Tone) => usePalette()[TONES[tone]];

interface Props extends NativeProps {
  "aria-live"?: "polite";
  variant?: TypeRole;
  tone?: Tone;
  center?: boolean;
  /** Digits of one width, for figures that change in place. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  tone = "ink",
  center,
  tabular,
  style,
  ...props
}: Props) {
  const color = useTone(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "timer" ? 1.3 : 2}
      // On a phone, only View understands aria-live.
      {...(Platform.OS === "android" &&
        props["aria-live"] === "polite" && {
          accessibilityLiveRegion: "polite",
        })}
      {...props}
      style={[
        TYPE_SCALE[variant],
        { color },
        center && { textAlign: "center" },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
