import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { INTERFACE_LANGUAGES } from "@/constants";
import { useDiaryQuery, useSettings } from "@/hooks";
import type { InterpreterSession } from "@/services/extras/interpreter";
import { space } from "@/theme";
import { isForeign } from "@/utils";
import type { Segment } from "@/services/database";

const MOST_TURNS_SHOWN = 50;

function Translation({
  turn: { translatedText, translationState },
}: {
  turn: Segment;
}) {
  const { t } = useTranslation();
  const remark = {
    checked: null,
    corrected: null,
    rough: t("interpreter.rough"),
    failed: t("interpreter.notTranslated"),
    needs_model: t("interpreter.notTranslated"),
    waiting: t("interpreter.translating"),
  }[translationState ?? "waiting"];
  return (
    <View aria-live="polite" style={styles.column}>
      {!!translatedText && <Text variant="strong">{translatedText}</Text>}
      {remark && (
        <Text variant="caption" tone="faint">
          {remark}
        </Text>
      )}
    </View>
  );
}

/** Each language has its column: what was said on one side, and its translation on the other. */
export function LiveColumns({
  session: { recordId, otherLang },
}: {
  session: InterpreterSession;
}) {
  const { nativeLang } = useSettings();
  const { data: turns = [] } = useDiaryQuery(
    ["turns", recordId],
    [`record:${recordId}`],
    ({ segments }) => segments.of(recordId),
  );
  return (
    <View style={styles.turns}>
      {turns.slice(-MOST_TURNS_SHOWN).map((turn) => (
        <Card
          key={turn.id}
          testID="turn"
          style={[
            styles.row,
            isForeign(turn.lang, nativeLang) && styles.fromTheRight,
          ]}
        >
          <Text tone="soft" style={styles.column}>
            {turn.text}
          </Text>
          <Translation turn={turn} />
        </Card>
      ))}
      <View style={[styles.row, styles.names]}>
        {[nativeLang, otherLang].map((lang) => (
          <Text key={lang} variant="label" tone="soft" style={styles.column}>
            {INTERFACE_LANGUAGES[lang]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  turns: { flexGrow: 1, justifyContent: "flex-end", gap: space.sm },
  row: { flexDirection: "row", gap: space.lg },
  fromTheRight: { flexDirection: "row-reverse" },
  column: { flex: 1, gap: space.xs },
  names: { paddingHorizontal: space.lg },
});
