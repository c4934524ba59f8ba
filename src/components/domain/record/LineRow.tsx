import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, IconButton, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { anchorLabel, type TranscriptRow } from "@/services/library/timeline";
import {
  corner,
  space,
  themedStyles,
  TOUCH_TARGET,
  useScheme,
  voiceColors,
} from "@/theme";
import { formatDuration } from "@/utils";
import type { DiaryRecord, Segment } from "@/services/database";

interface Props {
  row: Extract<TranscriptRow, { kind: "line" }>;
  record: DiaryRecord;
  /** `voice` is the speaker's place among the record's, which gives the colour. */
  speaker: { label: string; voice: number } | null;
  translated: boolean;
  current: boolean;
  picked: boolean;
  onPress: () => void;
  onEdit: () => void;
  onSpeaker: () => void;
}

/** One line. The lines of a card are rows of their own, so that a long card is never drawn whole. */
export function LineRow({
  row,
  record,
  speaker,
  translated,
  current,
  picked,
  onPress,
  onEdit,
  onSpeaker,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const scheme = useScheme();
  const { segment, opensCard, closesCard } = row;
  const { anchor, sentAt, startMs } = segment;

  function whereabouts() {
    if (anchor) return anchorLabel(anchor);
    if (sentAt) return format.dateTime(sentAt, record.timeZone);
    return record.durationMs === null ? null : formatDuration(startMs);
  }
  const place = opensCard && whereabouts();
  const hasByline = opensCard && !!(speaker || place);

  return (
    <View style={closesCard && styles.afterCard}>
      <View
        style={[
          styles.card,
          opensCard && styles.top,
          closesCard && styles.bottom,
        ]}
      >
        {hasByline && (
          <View style={[styles.byline, !speaker && styles.bareByline]}>
            {speaker && (
              <Chip
                label={speaker.label}
                colors={voiceColors(speaker.voice, scheme)}
                onPress={onSpeaker}
              />
            )}
            <Text variant="caption" tone="faint" tabular style={styles.place}>
              {place}
            </Text>
          </View>
        )}
        <View style={[styles.line, current && styles.current]}>
          <Tappable
            aria-current={current || undefined}
            onPress={onPress}
            onLongPress={onEdit}
            accessibilityActions={[
              { name: "edit", label: t("record.line.edit") },
            ]}
            onAccessibilityAction={onEdit}
            style={styles.words}
          >
            <Text accessibilityLanguage={segment.lang}>{segment.text}</Text>
            {translated && <Translation segment={segment} />}
          </Tappable>
          {(current || picked) && (
            <IconButton
              icon={Pencil}
              size={16}
              tone="soft"
              label={t("record.line.edit")}
              onPress={onEdit}
              style={styles.edit}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function Translation({
  segment: { translatedText, translationState },
}: {
  segment: Segment;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remark =
    translationState === "rough" || translationState === "failed"
      ? t(`record.translation.${translationState}`)
      : null;
  if (!translatedText && !remark) return null;
  return (
    <View style={styles.translation}>
      {!!translatedText && <Text tone="soft">{translatedText}</Text>}
      {remark && (
        <Text variant="caption" tone="soft">
          {remark}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  afterCard: { paddingBottom: space.sm },
  card: { backgroundColor: palette.card, paddingHorizontal: space.xs },
  top: {
    paddingTop: space.xs,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  bottom: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
  byline: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  bareByline: { paddingTop: space.md, paddingBottom: space.xs },
  place: { flexShrink: 1 },
  line: { flexDirection: "row", paddingRight: 32, borderRadius: 6 },
  current: { backgroundColor: palette.accentWash },
  words: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    gap: space.xs,
    paddingLeft: space.md,
    paddingVertical: 6,
  },
  edit: { position: "absolute", top: 0, right: -space.xs },
  translation: {
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.accent,
  },
}));
