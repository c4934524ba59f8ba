import { View } from "react-native";

import { Chip, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { DiaryRecord } from "@/services/database";
import { anchorLabel, type Paragraph } from "@/services/library/timeline";
import { corner, space, themedStyles, useScheme, voiceColors } from "@/theme";
import { formatDuration } from "@/utils";

import { Sentences, type LineChoice } from "./Sentences";
import { TranslationRemark } from "./TranslationRemark";

interface Props extends LineChoice {
  paragraph: Paragraph;
  record: DiaryRecord;
  /** `voice` is the speaker's place among the record's, which gives the colour. */
  speaker: { label: string; voice: number } | null;
  translated: boolean;
  onSpeaker: () => void;
}

/** The paragraphs of a card are rows of their own, so that a long card is never drawn whole. */
export function ParagraphRow({
  paragraph: { lines, opensCard, closesCard, showsTime },
  record,
  speaker,
  translated,
  onSpeaker,
  ...choice
}: Props) {
  const styles = useStyles();
  const format = useFormat();
  const scheme = useScheme();
  const [{ anchor, sentAt, sentDay, startMs, endMs }] = lines;

  function whereabouts() {
    if (anchor) return anchorLabel(anchor);
    if (sentAt && sentDay === record.dayKey)
      return format.time(sentAt, record.timeZone);
    if (sentAt) return format.dateTime(sentAt, record.timeZone);
    return endMs > 0 ? formatDuration(startMs) : null;
  }
  const place = showsTime && whereabouts();
  const chip = opensCard && speaker && (
    <Chip
      label={speaker.label}
      colors={voiceColors(speaker.voice, scheme)}
      onPress={onSpeaker}
    />
  );

  return (
    <View style={closesCard && styles.afterCard}>
      <View
        style={[
          styles.card,
          opensCard && styles.top,
          closesCard && styles.bottom,
        ]}
      >
        {!!(chip || place) && (
          <View style={[styles.byline, !!chip && styles.aroundChip]}>
            {chip}
            <Text variant="caption" tone="faint" tabular style={styles.place}>
              {place}
            </Text>
          </View>
        )}
        <Sentences lines={lines} {...choice} />
        {translated && <Translation lines={lines} {...choice} />}
      </View>
    </View>
  );
}

/** A paragraph's lines share one state of translation. */
function Translation({
  lines,
  ...choice
}: Pick<Paragraph, "lines"> & LineChoice) {
  const styles = useStyles();
  const [{ translatedText, translationState }] = lines;
  if (!translatedText && translationState !== "failed") return null;
  return (
    <View style={styles.translation}>
      {!!translatedText && <Sentences translation lines={lines} {...choice} />}
      <TranslationRemark state={translationState} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  afterCard: { paddingBottom: space.sm },
  card: {
    backgroundColor: palette.card,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
  top: {
    paddingTop: space.lg,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  bottom: {
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
  },
  byline: { flexDirection: "row", alignItems: "center", gap: space.sm },
  // The chip's tap target is taller than it looks.
  aroundChip: { marginTop: -space.md, marginBottom: -10 },
  place: { flexShrink: 1 },
  translation: {
    gap: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: palette.accent,
  },
}));
