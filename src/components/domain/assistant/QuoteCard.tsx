import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Card, Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { Quote } from "@/models";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { openSource } from "../notes/open-source";

/** Opens its record at the line, and plays it if it has audio. */
export function QuoteCard({
  quote,
  onOpen,
}: {
  quote: Quote;
  onOpen?: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = quote.startMs === null ? null : formatDuration(quote.startMs);
  return (
    <Tappable
      role="link"
      accessibilityHint={time ? t("assistant.play", { time }) : undefined}
      onPress={() => {
        onOpen?.();
        openSource(quote);
      }}
    >
      <Card>
        <Text numberOfLines={6}>{quote.text}</Text>
        {!!quote.translatedText && (
          <Text variant="detail" tone="soft" numberOfLines={6}>
            {quote.translatedText}
          </Text>
        )}
        <View style={styles.source}>
          <Icon glyph={RECORD_ICONS[quote.type]} size={14} tone="faint" />
          <Text variant="caption" tone="faint" style={styles.place}>
            {[quote.speaker, quote.title, format.day(quote.dayKey)]
              .filter(Boolean)
              .join(" · ")}
          </Text>
          {time && (
            <>
              <Icon glyph={Play} size={12} tone="accent" filled />
              <Text variant="caption" tone="accent" tabular>
                {time}
              </Text>
            </>
          )}
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  place: { flex: 1 },
});
