import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Card, Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import {
  markMatches,
  type SearchHit,
  type Term,
} from "@/services/recall/search";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { Marked } from "./Marked";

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
  const secondText = {
    line: hit.translatedText,
    title: hit.placeLabel,
    note: null,
  }[kind];
  const second = markMatches(secondText ?? "", phrases);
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
        {second.length > 0 && (
          <Text variant="detail" tone="soft" numberOfLines={4}>
            <Marked parts={second} />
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
