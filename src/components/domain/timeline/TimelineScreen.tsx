import { keepPreviousData } from "@tanstack/react-query";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Mic from "lucide-react-native/icons/mic";
import X from "lucide-react-native/icons/x";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState, ListScreen, Loaded, Screen } from "@/components/shared";
import { Button, IconButton, Notice, TextSheet } from "@/components/ui";
import { useDiary, useDiaryQuery, useFormat } from "@/hooks";
import { useRecordAction } from "@/hooks/useRecordAction";
import type { TimelineEntry } from "@/services/library/timeline";
import { space } from "@/theme";

import { ArchiveWork } from "../archive/ArchiveWork";
import { ExportReminder } from "../archive/ExportReminder";
import { RescueNotice } from "../archive/RescueNotice";
import { RecordDock } from "../recorder/RecordDock";

import { DayHeader } from "./DayHeader";
import { DayPicker } from "./DayPicker";
import { EntryRow } from "./EntryRow";
import { SelectionDock } from "./SelectionDock";
import { Shortcuts, TimelineActions } from "./Shortcuts";
import { useSelection } from "./useSelection";

const PAGE = 40;

type Item =
  { dayKey: string } | { entry: TimelineEntry; first: boolean; last: boolean };

const underDays = (entries: TimelineEntry[]) =>
  entries.flatMap((entry, index): Item[] => {
    const first = entries[index - 1]?.dayKey !== entry.dayKey;
    const item = {
      entry,
      first,
      last: entries[index + 1]?.dayKey !== entry.dayKey,
    };
    return first ? [{ dayKey: entry.dayKey }, item] : [item];
  });

const keyOf = (item: Item) =>
  "entry" in item ? (item.entry.segmentId ?? item.entry.id) : item.dayKey;
const typeOf = (item: Item) => ("entry" in item ? "entry" : "day");

export function TimelineScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordAction();
  const [{ count, upToDay }, setRange] = useState({
    count: PAGE,
    upToDay: null as string | null,
  });
  const { imports, recorder } = useDiary();
  const [sheet, setSheet] = useState<"day" | "note" | null>(null);
  const { selected, ...selection } = useSelection();
  const query = useDiaryQuery(
    ["timeline", count, upToDay],
    ["record"],
    (diary) => diary.timeline.entries(count, upToDay),
    {
      placeholderData: keepPreviousData,
    },
  );
  const items = useMemo(
    () => underDays(query.data?.entries ?? []),
    [query.data],
  );
  const showFrom = (day: string | null) =>
    setRange({ count: PAGE, upToDay: day });

  // A new record must be in sight, whatever date was gone to.
  useEffect(() => {
    const showLatest = () =>
      setRange((range) =>
        range.upToDay ? { count: PAGE, upToDay: null } : range,
      );
    recorder.events.on("stopped", showLatest);
    return () => recorder.events.off("stopped", showLatest);
  }, [recorder]);

  async function addNote(text: string) {
    await imports.addNote(text);
    showFrom(null);
  }

  const renderItem = ({ item }: { item: Item }) =>
    "entry" in item ? (
      <EntryRow
        {...item}
        selected={selected && selected.some(({ id }) => id === item.entry.id)}
        onSelect={selection.toggle}
      />
    ) : (
      <DayHeader {...item} disabled={!!selected} />
    );

  const frame = selected
    ? {
        title: t("timeline.select.count", { number: selected.length }),
        actions: (
          <IconButton
            icon={X}
            label={t("common.cancel")}
            onPress={selection.end}
          />
        ),
        dock: <SelectionDock selected={selected} onDone={selection.end} />,
      }
    : {
        title: t("common.appName"),
        actions: (
          <TimelineActions
            onPickDay={() => setSheet("day")}
            onSelect={items.length ? selection.begin : undefined}
          />
        ),
        dock: <RecordDock onType={() => setSheet("note")} />,
      };
  const isNewDiary =
    query.data?.entries.length === 0 && !upToDay && !query.isPlaceholderData;

  return (
    <>
      {isNewDiary ? (
        <Screen {...frame} back={false}>
          <Shortcuts />
          <EmptyState
            icon={Mic}
            title={t("timeline.empty")}
            body={t("timeline.emptyHint")}
          >
            <Button icon={Mic} label={t("timeline.start")} onPress={record} />
          </EmptyState>
        </Screen>
      ) : (
        <ListScreen
          {...frame}
          back={false}
          key={upToDay}
          data={query.error ? [] : items}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderItem={renderItem}
          onEndReachedThreshold={2}
          onEndReached={() => {
            if (query.data?.hasMore && !query.isPlaceholderData)
              setRange({ count: count * 2, upToDay });
          }}
          ListHeaderComponent={
            <View style={styles.header}>
              <Shortcuts disabled={!!selected} />
              <RescueNotice />
              <ArchiveWork />
              <ExportReminder />
              {upToDay && (
                <Notice
                  icon={CalendarDays}
                  text={t("timeline.jump.showing", {
                    day: format.fullDay(upToDay),
                  })}
                >
                  <Button
                    small
                    kind="secondary"
                    label={t("timeline.jump.latest")}
                    onPress={() => showFrom(null)}
                  />
                </Notice>
              )}
            </View>
          }
          ListEmptyComponent={
            <View style={styles.empty}>
              <Loaded query={query}>
                {() => (
                  <EmptyState
                    icon={CalendarDays}
                    title={t("timeline.jump.none")}
                  />
                )}
              </Loaded>
            </View>
          }
        />
      )}
      {sheet === "note" && (
        <TextSheet
          multiline
          title={t("timeline.note.title")}
          label={t("record.text")}
          onSave={addNote}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "day" && (
        <DayPicker
          day={upToDay}
          onChoose={showFrom}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  empty: { paddingTop: space.xl },
});
