import { StyleSheet, View, type ViewProps } from "react-native";

import { corner, space, TOUCH_TARGET, usePalette } from "@/theme";

import { Icon, type Glyph } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export type Status = "accent" | "good" | "caution" | "danger";

interface Props {
  label: string;
  icon?: Glyph;
  tone?: Status;
  /** Colours in place of a tone, as for a speaker. */
  colors?: { wash: string; ink: string };
  /** Makes it a choice that is on or off. */
  selected?: boolean;
  onPress?: () => unknown;
  "aria-label"?: string;
  testID?: string;
}

export function Chip({
  label,
  icon,
  tone,
  colors,
  selected,
  onPress,
  ...props
}: Props) {
  const palette = usePalette();
  const status = selected ? "accent" : tone;
  const { wash, ink } = colors ?? {
    wash: palette[status ? (`${status}Wash` as const) : "fill"],
    ink: palette[`${status ?? "soft"}Ink`],
  };
  const compact = !onPress || !!colors;
  const face = (
    <View
      style={[
        styles.face,
        compact && styles.compact,
        { backgroundColor: wash },
      ]}
    >
      {icon && <Icon glyph={icon} size={compact ? 14 : 16} color={ink} />}
      <Text
        variant={compact ? "caption" : "label"}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress)
    return (
      <View testID={props.testID} style={styles.badge}>
        {face}
      </View>
    );
  return (
    <Tappable
      {...props}
      {...(selected !== undefined && {
        role: "checkbox",
        "aria-checked": selected,
      })}
      onPress={() => onPress()}
      style={styles.target}
    >
      {face}
    </Tappable>
  );
}

/** Lays chips or small buttons side by side, and wraps them. */
export function Wrap({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
  },
  face: {
    flexShrink: 1,
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: corner.sheet,
  },
  compact: { minHeight: 24, gap: space.xs, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
