import Cloud from "lucide-react-native/icons/cloud";
import Copy from "lucide-react-native/icons/copy";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Chip,
  IconButton,
  Notice,
  Spinner,
  Text,
} from "@/components/ui";
import { useSettings } from "@/hooks";
import type { ChatTurn } from "@/models";
import { markKeywords } from "@/services/recall/assistant";
import { copyText } from "@/stores";
import { corner, space, themedStyles } from "@/theme";

import { QuoteCard } from "./QuoteCard";

const FIRST_QUOTES = 3;

interface Props {
  question: string;
  answer: Pick<ChatTurn, "text" | "quotes"> & Partial<ChatTurn>;
  isUnderWay?: boolean;
}

/** The first quotes and those that follow them up, or all of a list. The others wait behind a button. */
function leadingCount({ basis, quotes }: Props["answer"]) {
  if (basis === "list") return quotes.length;
  const next = quotes.findIndex(
    ({ isLater }, at) => at >= FIRST_QUOTES && !isLater,
  );
  return next < 0 ? quotes.length : next;
}

export function Exchange({ question, answer, isUnderWay }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nativeLang } = useSettings();
  const [showsAll, setShowsAll] = useState(false);
  const mark = useMemo(
    () => markKeywords(question, nativeLang),
    [question, nativeLang],
  );
  const { basis, quotes } = answer;
  const isQuoted = basis === "quotes" || basis === "list";
  const text = isQuoted
    ? t(quotes[0].note ? "assistant.notes" : "assistant.quotes")
    : answer.text;
  const shown = showsAll ? quotes : quotes.slice(0, leadingCount(answer));
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable>{question}</Text>
      </View>
      <View style={styles.answer}>
        {isUnderWay && <Spinner size={18} decorative />}
        <Text
          selectable
          aria-live="polite"
          tone={text ? "ink" : "soft"}
          style={styles.words}
        >
          {text || t(quotes.length ? "assistant.writing" : "assistant.looking")}
        </Text>
        {(isQuoted || basis === "written") && (
          <IconButton
            icon={Copy}
            size={16}
            tone="soft"
            label={t("common.copy")}
            onPress={() => copyText(answer.text)}
          />
        )}
      </View>
      {answer.viaCloud && <Chip icon={Cloud} label={t("assistant.viaCloud")} />}
      {answer.remarks?.map((remark) => (
        <Notice key={remark} text={remark} />
      ))}
      {shown.map((quote, at) => (
        <QuoteCard key={at} quote={quote} mark={mark} />
      ))}
      {shown.length < quotes.length && (
        <Button
          small
          kind="plain"
          label={t("assistant.moreQuotes")}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  exchange: { gap: space.sm, paddingBottom: space.sm },
  question: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 2,
    borderRadius: corner.card,
    backgroundColor: palette.accentWash,
  },
  answer: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
}));
