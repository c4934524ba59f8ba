import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Group, Row, Text } from "@/components/ui";
import type { SourcedLine } from "@/services/summaries/notes";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

/** Sentences set as one paragraph, each of which leads to its source. */
export function LinkedParagraph<
  Line extends { text: string; isRough: boolean },
>({ lines, onPress }: { lines: Line[]; onPress: (line: Line) => void }) {
  const { t } = useTranslation();
  return (
    <Group>
      <View style={styles.paragraph}>
        <Text variant="reading">
          {lines.map((line, at) => (
            <Text
              key={at}
              role="link"
              variant="reading"
              accessibilityHint={t("notes.showSource")}
              onPress={() => onPress(line)}
            >
              {line.text}
              {/[。！？]$/.test(line.text) ? "" : " "}
            </Text>
          ))}
        </Text>
        {lines.some(({ isRough }) => isRough) && (
          <Text variant="caption" tone="faint">
            {t("record.translation.rough")}
          </Text>
        )}
      </View>
    </Group>
  );
}

interface Playing {
  onPlay: (segmentId: string) => void;
}

export function Overview({
  lines,
  onPlay,
}: Playing & { lines: SourcedLine[] }) {
  if (!lines.length) return null;
  return (
    <LinkedParagraph
      lines={lines}
      onPress={({ segmentIds }) => onPlay(segmentIds[0])}
    />
  );
}

export function Topics({
  topics,
  onPlay,
}: Playing & { topics: SourcedLine[] }) {
  const { t } = useTranslation();
  if (!topics.length) return null;
  return (
    <Group>
      <Text role="heading" variant="action" style={styles.heading}>
        {t("notes.topics")}
      </Text>
      {topics.map(({ text, startMs, segmentIds }, at) => (
        <Row
          key={at}
          title={text}
          value={startMs === null ? undefined : formatDuration(startMs)}
          mark={null}
          onPress={() => onPlay(segmentIds[0])}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  paragraph: { padding: space.lg, gap: space.xs },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
