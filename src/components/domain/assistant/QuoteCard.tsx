import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Card, Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { Quote, QuotedNote } from "@/models";
import { bySpeaker } from "@/services/recall/assistant";
import type { TextPart } from "@/services/recall/search";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { openSource } from "../notes/open-source";
import { Marked } from "../search/Marked";

type Mark = (text: string) => TextPart[];

function NoteText({ note, mark }: { note: QuotedNote; mark: Mark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t(`notes.one.${note.kind}`),
    note.owner,
    note.dueDay && format.day(note.dueDay),
  ];
  return (
    <View>
      <Text variant="caption" tone="accent">
        {facts.filter(Boolean).join(" · ")}
      </Text>
      <Text style={note.done && styles.done}>
        <Marked parts={mark(note.text)} />
      </Text>
    </View>
  );
}

/** The speakers' own words always stand above a translation. */
function PassageText({
  runs,
  mark,
}: {
  runs: ReturnType<typeof bySpeaker>;
  mark: Mark;
}) {
  const { t } = useTranslation();
  return runs.map(({ speaker, text, translatedText, isRough }, at) => (
    <View key={at} style={styles.run}>
      {runs.length > 1 && !!speaker && (
        <Text variant="caption" tone="faint">
          {speaker}
        </Text>
      )}
      <Text>
        <Marked parts={mark(text)} />
      </Text>
      {!!translatedText && (
        <Text variant="detail" tone="soft">
          <Marked parts={mark(translatedText)} />
        </Text>
      )}
      {isRough && (
        <Text variant="caption" tone="faint">
          {t("record.translation.rough")}
        </Text>
      )}
    </View>
  ));
}

/** Opens its record at the best line, and plays it if it has audio. */
export function QuoteCard({
  quote,
  mark = (text) => [{ text, isMatch: false }],
  onOpen,
}: {
  quote: Quote;
  mark?: Mark;
  onOpen?: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = quote.startMs === null ? null : formatDuration(quote.startMs);
  const runs = quote.note ? [] : bySpeaker(quote.lines);
  const source = [
    runs.length === 1 && quote.speaker,
    quote.title,
    quote.placeLabel,
    format.day(quote.dayKey),
  ];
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
        {quote.isLater && (
          <Text variant="caption" tone="accent">
            {t("assistant.later")}
          </Text>
        )}
        {quote.note && <NoteText note={quote.note} mark={mark} />}
        <PassageText runs={runs} mark={mark} />
        <View style={styles.source}>
          <Icon glyph={RECORD_ICONS[quote.type]} size={14} tone="faint" />
          <Text variant="caption" tone="faint" style={styles.place}>
            {source.filter(Boolean).join(" · ")}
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
  run: { gap: 2 },
  done: { textDecorationLine: "line-through" },
  source: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  place: { flex: 1 },
});
