import { keepPreviousData } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import X from "lucide-react-native/icons/x";
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dock } from "@/components/shared";
import { Field, IconButton, Text } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";
import type { Segment } from "@/services/database";
import { LONGEST_SEARCH, markWhole, phrasesOf } from "@/services/recall/search";
import { space } from "@/theme";

import { Marked } from "./Marked";

const MOST_MATCHES = 5000;

/** What is being looked for in the open record. */
export const SoughtWords = createContext<string | null>(null);

/** A line's words, with what is being looked for marked. Goes inside a Text. */
export function Findable({ text }: { text: string }) {
  const words = use(SoughtWords);
  return words ? (
    <Marked plainInk parts={markWhole(text, phrasesOf(words))} />
  ) : (
    text
  );
}

interface Props {
  recordId: string;
  lines: Segment[];
  words: string;
  /** Null closes the bar. */
  onWords: (words: string | null) => void;
  onShow: (segmentId: string) => void;
}

/** Steps through the lines of one record that hold some words. */
export function FindBar({ recordId, lines, words, onWords, onShow }: Props) {
  const { t } = useTranslation();
  const [steps, setSteps] = useState(0);
  const { data: hits } = useDiaryQuery(
    ["find", recordId, words],
    [`record:${recordId}`],
    async ({ search }) =>
      (await search.find({ words, recordId, limit: MOST_MATCHES })).hits,
    { placeholderData: keepPreviousData },
  );
  const found = useMemo(() => {
    const ids = new Set(
      hits?.map(({ kind, segmentId }) => kind === "line" && segmentId),
    );
    return lines.filter(({ id }) => ids.has(id));
  }, [hits, lines]);
  const at = ((steps % found.length) + found.length) % found.length;
  const currentId = found[at]?.id;
  const show = useEffectEvent(onShow);
  useEffect(() => void (currentId && show(currentId)), [currentId, steps]);

  return (
    <Dock style={styles.bar}>
      <View style={styles.field}>
        <Field
          compact
          autoFocus
          label={t("search.find.title")}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={LONGEST_SEARCH}
          value={words}
          onChangeText={(typed) => {
            setSteps(0);
            onWords(typed);
          }}
          trailing={
            !!words.trim() && (
              <Text
                aria-live="polite"
                variant="caption"
                tone="faint"
                tabular
                style={styles.count}
              >
                {found.length ? at + 1 : 0}/{found.length}
              </Text>
            )
          }
        />
      </View>
      <IconButton
        icon={ChevronUp}
        label={t("search.find.previous")}
        disabled={!found.length}
        onPress={() => setSteps(steps - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t("search.find.next")}
        disabled={!found.length}
        onPress={() => setSteps(steps + 1)}
      />
      <IconButton
        icon={X}
        label={t("common.close")}
        onPress={() => onWords(null)}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1, marginRight: space.xs },
  count: { paddingRight: space.sm },
});
