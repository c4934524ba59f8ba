import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, space, usePalette } from "@/theme";

import { Wrap, type Status } from "./Chip";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

interface Props {
  text: string;
  tone?: Status;
  icon?: Glyph;
  /** Small buttons. */
  children?: ReactNode;
  testID?: string;
}

/** A remark that stays in the page, such as why something is waiting. */
export function Notice({ text, tone, icon, children, testID }: Props) {
  const palette = usePalette();
  const warns = tone === "caution" || tone === "danger";
  return (
    <View
      testID={testID}
      style={[
        styles.notice,
        { backgroundColor: palette[tone ? (`${tone}Wash` as const) : "card"] },
      ]}
    >
      <Icon
        glyph={icon ?? (warns ? TriangleAlert : Info)}
        size={20}
        tone={tone ?? "soft"}
      />
      <View style={styles.words}>
        <Text role={tone === "danger" ? "alert" : undefined} variant="detail">
          {text}
        </Text>
        {children ? <Wrap style={styles.actions}>{children}</Wrap> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
  },
  words: { flex: 1 },
  actions: { marginTop: space.xs, marginBottom: -space.xs },
});
