import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";
import type { Diary } from "@/services";
import { segmentsTable } from "@/services/database";
import { space } from "@/theme";

const LINES_SHOWN = 30;
const NEAR_END = 48;

async function loadLiveText({ database, models }: Diary, recordId: string) {
  const newest = await segmentsTable.select(
    database,
    "WHERE recordId = ? ORDER BY startMs DESC LIMIT ?",
    [recordId, LINES_SHOWN],
  );
  const hasModel = (await models.installed("speech")) !== null;
  return { lines: newest.reverse(), hasModel };
}

/** The last lines of the transcript. It follows new ones unless the user has scrolled back. */
export function LiveText({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const follows = useRef(true);
  const { data } = useDiaryQuery(
    ["live-text", recordId],
    [`record:${recordId}`, "models"],
    (diary) => loadLiveText(diary, recordId),
  );

  if (!data?.lines.length)
    return (
      <View style={styles.empty}>
        {data && (
          <Text variant="detail" tone="soft" center>
            {t(
              data.hasModel
                ? "recorder.hint.listening"
                : "record.state.needsSpeechModel",
            )}
          </Text>
        )}
      </View>
    );
  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.lines}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: scroll }) => {
          follows.current =
            scroll.contentOffset.y + scroll.layoutMeasurement.height >
            scroll.contentSize.height - NEAR_END;
        }}
        onContentSizeChange={() => {
          if (follows.current)
            scroller.current?.scrollToEnd({ animated: false });
        }}
      >
        {data.lines.map((line) => (
          <View key={line.id} style={styles.line}>
            <Text
              tone={line === data.lines.at(-1) ? "ink" : "soft"}
              accessibilityLanguage={line.lang}
            >
              {line.text}
            </Text>
            {!!line.translatedText && (
              <Text
                variant="detail"
                tone="accent"
                accessibilityLanguage={line.translatedLang!}
              >
                {line.translatedText}
              </Text>
            )}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: "center", paddingHorizontal: space.xl },
  card: { flex: 1, minHeight: 120, overflow: "hidden" },
  line: { gap: 2 },
  lines: { padding: space.lg, gap: space.sm },
});
