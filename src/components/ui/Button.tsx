import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";

import { corner, lift, space, TOUCH_TARGET, usePalette } from "@/theme";

import { Icon, type Glyph } from "./Icon";
import { Spinner } from "./Progress";
import { Tappable, type TappableProps } from "./Tappable";
import { Text, type Tone } from "./Text";

const KINDS = {
  primary: { fill: "accent", tone: "onAccent" },
  secondary: { fill: "accentWash", tone: "accent" },
  neutral: { fill: "fill", tone: "ink" },
  destructive: { fill: "dangerWash", tone: "danger" },
  plain: { fill: null, tone: "accent" },
  danger: { fill: null, tone: "danger" },
} as const;

interface ButtonProps extends Omit<TappableProps, "children" | "onPress"> {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** As wide as its label. */
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      {...props}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[small ? styles.smallTarget : styles.largeTarget, style]}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.large,
          fill && { backgroundColor: palette[fill] },
        ]}
      >
        {busy ? (
          <Spinner size={18} tone={tone} decorative />
        ) : (
          icon && <Icon glyph={icon} size={small ? 16 : 20} tone={tone} />
        )}
        <Text
          variant={small ? "action" : "strong"}
          tone={tone}
          center
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, "children" | "onPress"> {
  icon: Glyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  size?: number;
  /** On a blue disc, as a screen's main action. */
  solid?: boolean;
  filled?: boolean;
}

/** In a top bar, an icon button stands on a disc. */
export const InTopBar = createContext(false);

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  size,
  solid,
  filled,
  style,
  ...props
}: IconButtonProps) {
  const { accent, raised } = usePalette();
  const inTopBar = use(InTopBar) && !solid;
  return (
    <Tappable
      round={!solid}
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      style={[
        styles.disc,
        solid && { backgroundColor: accent, overflow: "hidden" },
        style,
      ]}
    >
      {inTopBar && <View style={[styles.plate, { backgroundColor: raised }]} />}
      <Icon
        glyph={icon}
        size={inTopBar ? 20 : size}
        tone={solid ? "onAccent" : tone}
        filled={filled}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  largeTarget: { borderRadius: corner.round, overflow: "hidden" },
  smallTarget: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
  },
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
  large: {
    flexGrow: 1,
    minHeight: 52,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  small: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  plate: {
    position: "absolute",
    inset: 2,
    borderRadius: corner.round,
    boxShadow: lift.control,
  },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
