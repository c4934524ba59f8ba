import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import type { Day } from "date-fns";
import { useCalendars } from "expo-localization";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Sheet, Tappable, Text, type Glyph } from "@/components/ui";
import { useDiaryQuery, useFormat } from "@/hooks";
import { corner, themedStyles, TOUCH_TARGET } from "@/theme";

const SIX_WEEKS = 42;
const MONDAY = 2;
const keyOf = (date: Date) => lightFormat(date, "yyyy-MM-dd");

interface Props {
  title?: string;
  day: string | null;
  onChoose: (dayKey: string) => void;
  onClose: () => void;
}

/** A calendar that dots the days with records, which the system's date picker cannot. */
export function DayPicker({ title, day, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [{ firstWeekday }] = useCalendars();
  const [current] = useState(() => day ?? keyOf(new Date()));
  const [shown, setShown] = useState(() => startOfMonth(parseISO(current)));
  const month = keyOf(shown).slice(0, 7);
  const { data: filled } = useDiaryQuery(["days", month], ["record"], (diary) =>
    diary.timeline.daysOf(month),
  );
  const firstCell = startOfWeek(shown, {
    weekStartsOn: ((firstWeekday ?? MONDAY) - 1) as Day,
  });
  const cells = Array.from({ length: SIX_WEEKS }, (_, index) =>
    keyOf(addDays(firstCell, index)),
  );

  const stepper = (icon: Glyph, label: string, months: number) => (
    <IconButton
      icon={icon}
      size={20}
      tone="soft"
      label={label}
      onPress={() => setShown(addMonths(shown, months))}
    />
  );

  function cell(dayKey: string) {
    if (!dayKey.startsWith(month))
      return <View key={dayKey} style={styles.cell} />;
    const hasRecords = filled?.includes(dayKey);
    const name = format.fullDay(dayKey);
    const choose = () => {
      onClose();
      onChoose(dayKey);
    };
    return (
      <Tappable
        key={dayKey}
        aria-label={
          hasRecords ? t("timeline.jump.hasRecords", { day: name }) : name
        }
        onPress={choose}
        style={[styles.cell, dayKey === current && styles.current]}
      >
        <Text
          variant={hasRecords ? "strong" : "body"}
          tone={dayKey === current ? "accent" : hasRecords ? "ink" : "faint"}
          maxFontSizeMultiplier={1.4}
        >
          {Number(dayKey.slice(8))}
        </Text>
        {hasRecords && <View style={styles.dot} />}
      </Tappable>
    );
  }

  return (
    <Sheet title={title ?? t("timeline.jump.title")} onClose={onClose}>
      <View style={styles.months}>
        {stepper(ChevronsLeft, t("timeline.jump.previousYear"), -12)}
        {stepper(ChevronLeft, t("timeline.jump.previousMonth"), -1)}
        <Text variant="strong" center aria-live="polite" style={styles.month}>
          {format.month(keyOf(shown))}
        </Text>
        {stepper(ChevronRight, t("timeline.jump.nextMonth"), 1)}
        {stepper(ChevronsRight, t("timeline.jump.nextYear"), 12)}
      </View>
      <View style={styles.grid}>
        {cells.slice(0, 7).map((dayKey) => (
          <Text
            key={`name ${dayKey}`}
            aria-hidden
            variant="caption"
            tone="faint"
            center
            style={styles.weekday}
          >
            {format.weekday(dayKey)}
          </Text>
        ))}
        {cells.map(cell)}
      </View>
    </Sheet>
  );
}

const SEVENTH = "14.28%";

const useStyles = themedStyles((palette) => ({
  months: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: { width: SEVENTH, marginBottom: 8 },
  cell: {
    width: SEVENTH,
    height: TOUCH_TARGET + 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.card,
  },
  current: { backgroundColor: palette.accentWash },
  dot: {
    position: "absolute",
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
}));
