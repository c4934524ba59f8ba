import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Tappable, Text } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/theme";

interface Props {
  text: string;
  /** Where it came from. Empty entries are left out. */
  details: (string | false | null | undefined)[];
  struck?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A line of the notes or the recap, which leads to its source. */
export function SourcedLine({ text, details, struck, onPress, style }: Props) {
  const { t } = useTranslation();
  const source = details.filter(Boolean).join(" · ");
  return (
    <Tappable
      role="button"
      accessibilityHint={t("notes.showSource")}
      onPress={onPress}
      style={[styles.line, style]}
    >
      <Text tone={struck ? "faint" : "ink"} style={struck && styles.struck}>
        {text}
      </Text>
      {source !== "" && (
        <Text variant="caption" tone="faint" numberOfLines={1} tabular>
          {source}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.md - 2,
    gap: 2,
  },
  struck: { textDecorationLine: "line-through" },
});
