import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Tappable, Text } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/theme";

type Detail = string | false | null | undefined;

interface Props {
  text: string;
  /** A to-do's owner and day, and then where the line came from. Empty entries are left out. */
  lead?: Detail[];
  details: Detail[];
  struck?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A line of the notes or the recap, which leads to its source. */
export function SourcedLine({
  text,
  lead = [],
  details,
  struck,
  onPress,
  style,
}: Props) {
  const { t } = useTranslation();
  const source = details.filter(Boolean).join(" · ");
  const first = lead.filter(Boolean).join(" · ");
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
      {first + source !== "" && (
        <Text variant="caption" tone="faint" numberOfLines={2}>
          <Text variant="caption" tone={struck ? "faint" : "accent"}>
            {first}
          </Text>
          {first && source ? ` · ${source}` : source}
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
