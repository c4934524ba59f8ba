import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import {
  CheckMark,
  Hairline,
  Icon,
  ProgressBar,
  Tappable,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks";
import { useDeleteRecords } from "@/hooks/useDeleteRecords";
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
  /** Null while no records are being selected. */
  selected: boolean | null;
  onSelect: (entry: TimelineEntry) => void;
}

export function EntryRow({ entry, first, last, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const remove = useDeleteRecords();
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
    entry.defaultTitle,
    entry.placeLabel,
  ];

  const isSelecting = selected !== null;
  const select = isLive ? undefined : () => onSelect(entry);
  const open = () =>
    router.push(isLive ? "/recorder" : `/record/${entry.id}${opening}`);

  const content = (
    <>
      {isSelecting && <CheckMark on={selected} />}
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
            <ProgressBar value={entry.progress ?? 0} label={stateText ?? ""} />
          </View>
        )}
        <View style={styles.facts}>
          <Icon
            glyph={RECORD_ICONS[entry.type]}
            size={14}
            tone={isLive ? "accent" : "faint"}
          />
          <Text variant="caption" tone="faint" style={styles.words}>
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
    </>
  );

  return (
    <View style={[styles.card, first && styles.first, last && styles.last]}>
      {!first && <Hairline />}
      <SwipeToDelete
        id={entry.segmentId ?? entry.id}
        onDelete={isLive || isSelecting ? undefined : () => remove([entry])}
      >
        {(hasSlid) => (
          <Tappable
            {...(isSelecting && {
              role: "checkbox",
              "aria-checked": selected,
              disabled: isLive,
            })}
            {...(!hasSlid && {
              onPress: isSelecting ? select : open,
              onLongPress: select,
            })}
            accessibilityActions={
              isLive ? [] : [{ name: "delete", label: t("common.delete") }]
            }
            onAccessibilityAction={() => remove([entry])}
            style={styles.row}
          >
            {content}
          </Tappable>
        )}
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
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  words: { flex: 1, gap: 3 },
  progress: { paddingVertical: space.xs },
  facts: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: space.xs,
  },
}));
