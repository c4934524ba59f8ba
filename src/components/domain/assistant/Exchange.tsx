import Cloud from "lucide-react-native/icons/cloud";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, Notice, Spinner, Text } from "@/components/ui";
import type { ChatTurn } from "@/models";
import { corner, space, themedStyles } from "@/theme";

import { QuoteCard } from "./QuoteCard";

interface Props {
  question: string;
  answer: Pick<ChatTurn, "text" | "quotes"> & Partial<ChatTurn>;
  isUnderWay?: boolean;
}

export function Exchange({ question, answer, isUnderWay }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = answer.basis === "quotes" ? t("assistant.quotes") : answer.text;
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Text selectable>{question}</Text>
      </View>
      <View aria-live="polite" style={styles.answer}>
        {isUnderWay && <Spinner size={18} decorative />}
        <Text selectable tone={text ? "ink" : "soft"} style={styles.words}>
          {text || t("assistant.looking")}
        </Text>
      </View>
      {answer.viaCloud && <Chip icon={Cloud} label={t("assistant.viaCloud")} />}
      {answer.remarks?.map((remark) => (
        <Notice key={remark} text={remark} />
      ))}
      {answer.quotes.map((quote) => (
        <QuoteCard key={quote.segmentId} quote={quote} />
      ))}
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
