import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { Dock, Screen } from "@/components/shared";
import { Button, Text } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { showMicrophoneFailure } from "@/hooks/useSpokenInput";
import type { InterpreterSession } from "@/services/extras/interpreter";
import { showFailure } from "@/stores";

import { LiveColumns } from "./LiveColumns";
import { PairSettings, useOtherLanguage } from "./PairSettings";

export function InterpreterScreen() {
  const { t } = useTranslation();
  const { interpreter } = useDiary();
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
    (own.current = interpreter.start({ otherLang })).catch(
      showMicrophoneFailure,
    ),
  );
  const [end, isEnding] = useAction(async () => {
    const id = await session?.stop();
    if (id) router.replace({ pathname: "/record/[id]", params: { id } });
  });

  return (
    <Screen
      title={t("interpreter.title")}
      scrollRef={scroller}
      dock={
        <Dock>
          <Text variant="detail" tone="soft" center aria-live="polite">
            {t(session ? "interpreter.listening" : "interpreter.about")}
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
