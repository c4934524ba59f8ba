import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Hairline, Icon, ProgressBar, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useDeleteRecord } from "@/hooks/useDeleteRecord";
import { textStateOf, type TimelineEntry } from "@/services/library/timeline";
import { useIsLive } from "@/stores/recorder";
import { corner, space, themedStyles } from "@/theme";
import { formatDuration } from "@/utils";

import { SwipeToDelete } from "./SwipeToDelete";

interface Props {
  entry: TimelineEntry;
  /** Of its day's card. */
  first: boolean;
  last: boolean;
}

export function EntryRow({ entry, first, last }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const remove = useDeleteRecord();
  const state = textStateOf(
    entry,
    entry.jobKind && { kind: entry.jobKind, waitingFor: entry.waitingFor },
    entry.firstWords !== null,
  );
  const isLive = useIsLive(entry.id);
  const stateText =
    state === "failed"
      ? (entry.errorText ?? t("common.failed"))
      : state && t(`record.state.${state}`);
  const opening = entry.segmentId ? `?segment=${entry.segmentId}` : "";
  const facts = [
    format.time(entry.createdAt, entry.timeZone),
    !!entry.durationMs && formatDuration(entry.durationMs),
    entry.placeLabel,
  ];

  return (
    <View style={[styles.card, first && styles.first, last && styles.last]}>
      {!first && <Hairline />}
      <SwipeToDelete
        id={entry.segmentId ?? entry.id}
        onPress={() =>
          router.push(isLive ? "/recorder" : `/record/${entry.id}${opening}`)
        }
        onDelete={isLive ? undefined : () => remove(entry)}
        style={styles.row}
      >
        <View style={[styles.disc, isLive && styles.live]}>
          <Icon
            glyph={RECORD_ICONS[entry.type]}
            size={18}
            tone={isLive ? "onAccent" : "soft"}
          />
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {entry.title}
          </Text>
          {stateText ? (
            <Text
              variant="detail"
              tone={state === "failed" ? "danger" : isLive ? "accent" : "faint"}
              numberOfLines={3}
            >
              {stateText}
            </Text>
          ) : (
            <Text variant="detail" tone="soft" numberOfLines={2}>
              {entry.firstWords?.replace(/\s+/g, " ")}
            </Text>
          )}
          {entry.status === "transcribing" && (
            <View style={styles.progress}>
              <ProgressBar
                value={entry.progress ?? 0}
                label={stateText ?? ""}
              />
            </View>
          )}
          <Text variant="caption" tone="faint" style={styles.facts}>
            {facts.filter(Boolean).join("  ·  ")}
          </Text>
        </View>
      </SwipeToDelete>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, overflow: "hidden" },
  first: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  last: {
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
  row: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  disc: {
    width: 36,
    height: 36,
    marginTop: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    backgroundColor: palette.inset,
  },
  live: { backgroundColor: palette.accent },
  words: { flex: 1, gap: 2 },
  progress: { paddingVertical: space.xs },
  facts: { marginTop: 2 },
}));
