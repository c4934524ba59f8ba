import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useTone, type Tone } from "./Text";

/** Import each by its own path, as in "lucide-react-native/icons/mic": the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
  filled?: boolean;
}

export function Icon({
  glyph: Shape,
  size = 24,
  tone = "ink",
  color,
  filled,
}: Props) {
  const toneColor = useTone(tone);
  const stroke = color ?? toneColor;
  return (
    <View aria-hidden>
      <Shape
        size={size}
        color={stroke}
        fill={filled ? stroke : "none"}
        strokeWidth={size > 18 ? 1.75 : 2}
      />
    </View>
  );
}
