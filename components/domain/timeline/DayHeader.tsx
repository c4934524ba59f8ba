import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { space, TOUCH_TARGET } from "@/theme";

export function DayHeader({ dayKey }: { dayKey: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tappable
      onPress={() => router.push(`/recap/${dayKey}`)}
      style={styles.header}
    >
      <Text variant="label" tone="soft" style={styles.day}>
        {format.day(dayKey)}
      </Text>
      <Text variant="action" tone="accent">
        {t("timeline.recap")}
      </Text>
      <Icon glyph={ChevronRight} size={16} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    marginTop: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: space.xs,
  },
  day: { flex: 1 },
});
