import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text as NativeText, View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Card, Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import {
  markMatches,
  type SearchHit,
  type Term,
  type TextPart,
} from "@/services/recall/search";
import { space, usePalette } from "@/theme";
import { formatDuration } from "@/utils";

function Marked({ parts }: { parts: TextPart[] }) {
  const { accentInk, accentWash } = usePalette();
  return parts.map(({ text, isMatch }, at) =>
    isMatch ? (
      <NativeText
        key={at}
        testID="match"
        style={{ color: accentInk, backgroundColor: accentWash }}
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

export function HitCard({
  hit,
  phrases,
}: {
  hit: SearchHit;
  phrases: Term[][];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, recordId, segmentId, startMs } = hit;
  const translation = markMatches(
    (kind === "line" && hit.translatedText) || "",
    phrases,
  );
  const source = [
    format.day(hit.dayKey),
    kind !== "title" && hit.title,
    kind === "note" ? t("search.note") : hit.speaker,
    startMs !== null && formatDuration(startMs),
  ];
  const open = () =>
    router.push({
      pathname: "/record/[id]",
      params: { id: recordId, ...(segmentId && { segment: segmentId }) },
    });
  return (
    <Tappable role="link" onPress={open} style={styles.hit}>
      <Card>
        <View style={styles.source}>
          <Icon glyph={RECORD_ICONS[hit.type]} size={14} tone="faint" />
          <Text variant="caption" tone="faint" style={styles.shrinks}>
            {source.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Text variant={kind === "title" ? "strong" : "body"} numberOfLines={4}>
          <Marked parts={markMatches(hit.noteText ?? hit.text, phrases)} />
        </Text>
        {translation.length > 0 && (
          <Text variant="detail" tone="soft" numberOfLines={4}>
            <Marked parts={translation} />
          </Text>
        )}
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hit: { marginBottom: space.sm },
  source: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  shrinks: { flexShrink: 1 },
});
