import { router } from "expo-router";
import BookA from "lucide-react-native/icons/book-a";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Languages from "lucide-react-native/icons/languages";
import ListChecks from "lucide-react-native/icons/list-checks";
import MenuLines from "lucide-react-native/icons/menu";
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, Menu, Tappable, Text } from "@/components/ui";
import { corner, space, themedStyles, TOUCH_TARGET } from "@/theme";

const SHORTCUTS = [
  { name: "ask", icon: MessageCircleQuestion, route: "/assistant" },
  { name: "todos", icon: ListChecks, route: "/todos" },
  { name: "interpreter", icon: Languages, route: "/interpreter" },
] as const;

/** The everyday tools, above the days. */
export function Shortcuts({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.strip}>
      {SHORTCUTS.map(({ name, icon, route }) => (
        <Tappable
          key={name}
          disabled={disabled}
          onPress={() => router.push(route)}
          style={styles.shortcut}
        >
          <Icon glyph={icon} size={16} tone="soft" />
          <Text variant="caption" tone="soft">
            {t(`timeline.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export function TimelineActions({
  onPickDay,
  onSelect,
}: {
  onPickDay: () => void;
  /** Left out while there is nothing to select. */ onSelect?: () => void;
}) {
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
          !!onSelect && {
            label: t("timeline.select.begin"),
            icon: CircleCheck,
            onPress: onSelect,
          },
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

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  shortcut: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: corner.sheet,
    overflow: "hidden",
    backgroundColor: palette.card,
  },
}));
