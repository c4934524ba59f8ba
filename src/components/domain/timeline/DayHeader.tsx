import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Tappable, Text } from "@/components/ui";
import { useDiary, useFormat } from "@/hooks";
import { space, TOUCH_TARGET } from "@/theme";

export function DayHeader({
  dayKey,
  disabled,
}: {
  dayKey: string;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  // "Today" must not outlive the day while the app waits in the background.
  const name = useSyncExternalStore(useDiary().system.listen, () =>
    format.day(dayKey),
  );
  const day = (
    <Text variant="title" style={styles.day}>
      {name}
    </Text>
  );
  if (disabled) return <View style={styles.header}>{day}</View>;
  return (
    <Tappable
      onPress={() => router.push(`/recap/${dayKey}`)}
      style={styles.header}
    >
      {day}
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
    marginBottom: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: space.xs,
  },
  day: { flex: 1 },
});
