import { router } from "expo-router";
import BookA from "lucide-react-native/icons/book-a";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Import from "lucide-react-native/icons/import";
import Languages from "lucide-react-native/icons/languages";
import ListChecks from "lucide-react-native/icons/list-checks";
import MenuLines from "lucide-react-native/icons/menu";
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card, Icon, IconButton, Menu, Tappable, Text } from "@/components/ui";
import { space } from "@/theme";

const NARROWEST_FOR_FOUR = 350;

const SHORTCUTS = [
  { name: "ask", icon: MessageCircleQuestion, route: "/assistant" },
  { name: "todos", icon: ListChecks, route: "/todos" },
  { name: "import", icon: Import, route: "/import" },
  { name: "interpreter", icon: Languages, route: "/interpreter" },
] as const;

/** The everyday tools, above the days. */
export function Shortcuts() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const share = width / fontScale < NARROWEST_FOR_FOUR ? "50%" : "25%";
  return (
    <Card role="navigation" style={styles.strip}>
      {SHORTCUTS.map(({ name, icon, route }) => (
        <Tappable
          key={name}
          onPress={() => router.push(route)}
          style={[styles.shortcut, { width: share }]}
        >
          <Icon glyph={icon} size={22} tone="soft" />
          <Text variant="caption" tone="soft" center>
            {t(`timeline.${name}`)}
          </Text>
        </Tappable>
      ))}
    </Card>
  );
}

export function TimelineActions({ onPickDay }: { onPickDay: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Search}
        size={22}
        label={t("timeline.search")}
        onPress={() => router.push("/search")}
      />
      <IconButton
        icon={CalendarDays}
        size={22}
        label={t("timeline.jump.title")}
        onPress={onPickDay}
      />
      <Menu
        icon={MenuLines}
        label={t("timeline.menu")}
        items={[
          {
            label: t("words.title"),
            icon: BookA,
            onPress: () => router.push("/words"),
          },
          {
            label: t("people.title"),
            icon: Users,
            onPress: () => router.push("/people"),
          },
          {
            label: t("settings.title"),
            icon: Settings,
            onPress: () => router.push("/settings"),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 0,
    gap: 0,
    overflow: "hidden",
  },
  shortcut: {
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.md,
  },
});
