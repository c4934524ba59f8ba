import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Icon, type Glyph } from "./Icon";
import { CheckMark, RadioMark, SwitchMark } from "./Marks";
import { Tappable, type TappableProps } from "./Tappable";
import { Text, type Tone } from "./Text";

interface RowText {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

interface RowProps
  extends RowText, Pick<TappableProps, "role" | "aria-checked"> {
  value?: string;
  onPress?: () => unknown;
  /** Drawn at the end. A row that can be tapped has a chevron unless this is given or null. */
  mark?: ReactNode;
  /** A control of its own, such as a menu, beside the tappable part. */
  trailing?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  value,
  onPress,
  mark,
  trailing,
  ...props
}: RowProps) {
  const chevron = onPress && !trailing && (
    <Icon glyph={ChevronRight} size={18} tone="faint" />
  );
  const valueText = !!value && (
    <Text variant="detail" tone="soft" style={styles.shrinks}>
      {value}
    </Text>
  );
  // A switch stands beside the title, so that a long explanation has the row's whole width.
  const marksTitle = props.role === "switch" && !!subtitle;
  const content = (
    <>
      {icon && (
        <View style={!!subtitle && styles.besideTitle}>
          <Icon glyph={icon} size={22} tone={tone ?? "soft"} />
        </View>
      )}
      <View style={styles.words}>
        <View style={[styles.headline, marksTitle && styles.oneLine]}>
          <Text variant="item" tone={tone} style={styles.shrinks}>
            {title}
          </Text>
          {!subtitle && valueText}
          {marksTitle && mark}
        </View>
        {!!subtitle && (
          <Text variant="detail" tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {!!subtitle && valueText && (
        <View style={styles.besideWords}>{valueText}</View>
      )}
      {mark === undefined ? chevron : !marksTitle && mark}
    </>
  );
  return (
    <View style={[styles.frame, !!trailing && styles.beforeTrailing]}>
      {onPress ? (
        <Tappable {...props} onPress={() => onPress()} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View testID={props.testID} style={styles.row}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

interface ToggleProps extends RowText {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

export function SwitchRow({ checked, onChange, ...props }: ToggleProps) {
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      mark={<SwitchMark on={checked} />}
    />
  );
}

export function CheckRow({ checked, onChange, ...props }: ToggleProps) {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      mark={<CheckMark on={checked} />}
    />
  );
}

export function RadioRow({
  checked,
  ...props
}: RowText & { checked: boolean; onPress: () => unknown }) {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={checked}
      mark={<RadioMark on={checked} />}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", alignItems: "center" },
  beforeTrailing: { paddingRight: space.xs },
  row: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  besideTitle: { alignSelf: "flex-start" },
  besideWords: { maxWidth: "40%" },
  words: { flex: 1, gap: 2 },
  // A value that does not fit beside the title moves under it.
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  oneLine: { flexWrap: "nowrap", marginBottom: space.xs },
  shrinks: { flexShrink: 1 },
});
