import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { Dock, Screen } from "@/components/shared";
import { Button, Notice, Text } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { afterConsent } from "@/hooks/useRecordAction";
import type { InterpreterSession } from "@/services/extras/interpreter";
import type { Stopped } from "@/services/recording/recorder";
import { showFailure, showMessage } from "@/stores";
import { useRecorder } from "@/stores/recorder";

import { LiveColumns } from "./LiveColumns";
import { PairSettings, useOtherLanguage } from "./PairSettings";

export function InterpreterScreen() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { interpreter, recorder } = diary;
  const phase = useRecorder((state) => state.phase);
  const storageIsLow = useRecorder((state) => state.storageIsLow);
  const otherLang = useOtherLanguage();
  const [session, setSession] = useState(interpreter.current);
  const own = useRef<Promise<InterpreterSession>>(null);
  const scroller = useRef<ScrollView>(null);
  const { data: ready } = useDiaryQuery(["can interpret"], ["models"], () =>
    interpreter.readiness(otherLang),
  );

  useEffect(() => {
    const { events } = interpreter;
    events.on("session", setSession);
    events.on("failure", showFailure);
    return () => {
      events.off("session", setSession);
      events.off("failure", showFailure);
      // Nothing else would show that the microphone is on. A session of the watch's goes on.
      void own.current?.then(
        ({ stop }) => stop().catch(showFailure),
        () => {},
      );
    };
  }, [interpreter]);

  const [start, isStarting] = useAction(() =>
    afterConsent(diary, () => (own.current = interpreter.start({ otherLang }))),
  );
  // The record opens at once, and its last turn follows there.
  const [end, isEnding] = useAction(async () => {
    function leave({ recordId }: Stopped) {
      if (recordId) router.replace(`/record/${recordId}`);
      else showMessage(t("recorder.nothingRecorded"));
    }
    recorder.events.on("stopped", leave);
    await recorder.stop();
    recorder.events.off("stopped", leave);
  });
  const isCut = session && (phase === "interrupted" || phase === "stalled");

  return (
    <Screen
      title={t("interpreter.title")}
      scrollRef={scroller}
      dock={
        <Dock>
          {session && storageIsLow && (
            <Notice tone="caution" text={t("recorder.storageLow")} />
          )}
          <Text
            variant="detail"
            tone={isCut ? "caution" : "soft"}
            center
            aria-live="polite"
          >
            {!session
              ? t("interpreter.about")
              : phase === "recording"
                ? t("interpreter.listening")
                : t(`recorder.phase.${phase}`)}
          </Text>
          {session ? (
            <Button
              label={t("interpreter.end")}
              busy={isEnding}
              onPress={end}
            />
          ) : (
            <Button
              icon={Mic}
              label={t("interpreter.start")}
              busy={isStarting}
              disabled={!ready?.canHear}
              onPress={start}
            />
          )}
        </Dock>
      }
    >
      {session ? (
        <View
          style={styles.live}
          onLayout={() => scroller.current?.scrollToEnd()}
        >
          <LiveColumns session={session} />
        </View>
      ) : (
        <PairSettings />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ live: { flexGrow: 1 } });
