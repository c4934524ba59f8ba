import { subDays } from "date-fns/subDays";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Shapes from "lucide-react-native/icons/shapes";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, OptionSheet, Wrap } from "@/components/ui";
import { useDiary, useDiaryQuery, useFormat } from "@/hooks";
import { RECORD_TYPES } from "@/models";
import type { SearchFilters } from "@/services/recall/search";
import { dayKeyOf } from "@/utils";

import { DayPicker } from "../timeline/DayPicker";

const ANY = "any";
const DAYS_BACK = { today: 0, week: 6, month: 29 };
const PERIODS = ["today", "week", "month"] as const;

interface Props {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { system } = useDiary();
  const { data: people = [] } = useDiaryQuery(
    ["search people"],
    ["people"],
    (diary) => diary.people.list(),
  );
  const [sheet, setSheet] = useState<"person" | "type" | "date" | "day" | null>(
    null,
  );
  const close = () => setSheet(null);
  const change = (patch: SearchFilters) => onChange({ ...filters, ...patch });

  const startOf = (period: (typeof PERIODS)[number]) =>
    dayKeyOf(subDays(system.now(), DAYS_BACK[period]), system.timeZone());
  const person = people.find(({ id }) => id === filters.personId);
  const [type] = filters.types ?? [];
  const period = filters.toDay
    ? "day"
    : PERIODS.find((choice) => startOf(choice) === filters.fromDay);
  const periodLabel =
    period === "day"
      ? format.day(filters.toDay!)
      : t(`search.date.${period ?? "title"}`);

  return (
    <Wrap>
      {people.length > 0 && (
        <Chip
          icon={User}
          label={person?.name ?? t("search.person.title")}
          tone={person && "accent"}
          onPress={() => setSheet("person")}
        />
      )}
      <Chip
        icon={Shapes}
        label={type ? t(`diary.defaultTitle.${type}`) : t("search.type.title")}
        tone={type && "accent"}
        onPress={() => setSheet("type")}
      />
      <Chip
        icon={CalendarDays}
        label={periodLabel}
        tone={period && "accent"}
        onPress={() => setSheet("date")}
      />

      {sheet === "person" && (
        <OptionSheet
          title={t("search.person.title")}
          options={[
            { value: ANY, label: t("search.person.any") },
            ...people.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filters.personId ?? ANY}
          onChoose={(id) => change({ personId: id === ANY ? undefined : id })}
          onClose={close}
        />
      )}
      {sheet === "type" && (
        <OptionSheet
          title={t("search.type.title")}
          options={[
            { value: ANY, label: t("search.type.any") },
            ...RECORD_TYPES.map((value) => ({
              value,
              label: t(`diary.defaultTitle.${value}`),
            })),
          ]}
          value={type ?? ANY}
          onChoose={(chosen) =>
            change({ types: chosen === ANY ? undefined : [chosen] })
          }
          onClose={close}
        />
      )}
      {sheet === "date" && (
        <OptionSheet
          title={t("search.date.title")}
          options={([ANY, ...PERIODS, "day"] as const).map((value) => ({
            value,
            label: t(`search.date.${value}`),
          }))}
          value={period ?? ANY}
          onChoose={(chosen) =>
            chosen === "day"
              ? setSheet("day")
              : change({
                  fromDay: chosen === ANY ? undefined : startOf(chosen),
                  toDay: undefined,
                })
          }
          onClose={close}
        />
      )}
      {sheet === "day" && (
        <DayPicker
          day={filters.toDay ?? null}
          onChoose={(day) => change({ fromDay: day, toDay: day })}
          onClose={close}
        />
      )}
    </Wrap>
  );
}
