import { keepPreviousData } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  EmptyState,
  Loaded,
  Screen,
  TOP_BAR_HEIGHT,
} from "@/components/shared";
import { Button, IconButton } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { nameOfRecord, type ChatTurn } from "@/models";
import { askToConfirm } from "@/stores";
import { space } from "@/theme";

import { NeedsDownload } from "../models/NeedsDownload";
import { confirmCloud } from "../online/confirm-cloud";

import { Composer } from "./Composer";
import { Exchange } from "./Exchange";

const TURNS_A_PAGE = 20;

interface UnderWay extends Pick<ChatTurn, "text" | "quotes"> {
  question: string;
  /** The last answer before it. */
  follows?: string;
}

export function AssistantScreen() {
  const { t } = useTranslation();
  const diary = useDiary();
  const insets = useSafeAreaInsets();
  const { question: initial = "", record: recordId } = useLocalSearchParams<{
    question?: string;
    record?: string;
  }>();
  const [isNarrowed, setNarrowed] = useState(true);
  const { data: record } = useDiaryQuery(
    ["asked about", recordId],
    ["record"],
    async ({ records }) => (recordId ? records.get(recordId) : null),
  );
  const about = isNarrowed ? record : null;
  const [shown, setShown] = useState(TURNS_A_PAGE);
  const [underWay, setUnderWay] = useState<UnderWay | null>(null);
  const stopper = useRef<AbortController>(null);
  const scroller = useRef<ScrollView>(null);
  const query = useDiaryQuery(
    ["chat", shown],
    ["chat", "record"],
    ({ assistant }) => assistant.history(shown),
    {
      placeholderData: keepPreviousData,
    },
  );
  const turns = query.data ?? [];
  const lastId = turns.at(-1)?.id;
  useEffect(() => () => stopper.current?.abort(), []);

  const [ask] = useAction(async (question: string) => {
    stopper.current = new AbortController();
    const asked = { question, follows: lastId, text: "", quotes: [] };
    setUnderWay(asked);
    try {
      await confirmCloud(diary);
      await diary.assistant.ask(question, {
        aboutRecordId: about?.id,
        signal: stopper.current.signal,
        onProgress: (answer) => setUnderWay({ ...asked, ...answer }),
      });
      await query.refetch();
    } finally {
      setUnderWay(null);
    }
  });

  const [clear] = useAction(async () => {
    const texts = {
      title: t("assistant.clearTitle"),
      message: t("assistant.clearBody"),
      action: t("common.delete"),
    };
    if (await askToConfirm(texts)) await diary.assistant.clear();
  });

  const exchanges = turns.flatMap((answer, at) =>
    answer.replyTo && at > 0 ? (
      <Exchange key={answer.id} question={turns[at - 1].text} answer={answer} />
    ) : (
      []
    ),
  );
  if (underWay && underWay.follows === lastId)
    exchanges.push(
      <Exchange
        key="under way"
        isUnderWay
        question={underWay.question}
        answer={underWay}
      />,
    );
  const latest = exchanges.pop();

  return (
    <Screen
      title={t("assistant.title")}
      scrollRef={scroller}
      actions={
        turns.length > 0 && (
          <IconButton
            icon={Trash}
            label={t("assistant.clear")}
            onPress={clear}
          />
        )
      }
      dock={
        <Composer
          initial={initial}
          about={about ? nameOfRecord(about) : undefined}
          onWiden={() => setNarrowed(false)}
          onAsk={ask}
          onStop={underWay ? () => stopper.current?.abort() : undefined}
        />
      }
    >
      <NeedsDownload job="meaning" reason={t("assistant.needsMeaning")} />
      {turns.length === shown && (
        <Button
          kind="plain"
          label={t("assistant.earlier")}
          onPress={() => setShown(shown + TURNS_A_PAGE)}
        />
      )}
      {exchanges}
      {latest ? (
        // An answer is read from its question down, so that is what comes into view.
        <View
          key={latest.key}
          onLayout={({ nativeEvent: { layout } }) =>
            (shown === TURNS_A_PAGE || underWay) &&
            scroller.current?.scrollTo({
              y: layout.y - insets.top - TOP_BAR_HEIGHT - space.sm,
              animated: false,
            })
          }
        >
          {latest}
        </View>
      ) : (
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon={MessageCircleQuestion}
              title={t("assistant.emptyTitle")}
              body={t("assistant.emptyBody")}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
