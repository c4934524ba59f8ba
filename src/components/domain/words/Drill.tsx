import Mic from "lucide-react-native/icons/mic";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Notice, Wrap } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { useSpokenInput } from "@/hooks/useSpokenInput";
import type { Word } from "@/services/database";

/** Repeat after me: says the word where the device has a voice, and shows what it heard back. */
export function Drill({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { words, device } = useDiary();
  const [result, setResult] = useState<{
    heard: string;
    isRight: boolean;
  } | null>(null);
  const { data: hasVoice } = useDiaryQuery(["voice", word.lang], [], () =>
    device.speechOutput.canSpeak(word.lang),
  );
  const [say] = useAction(() =>
    device.speechOutput.speak(word.term, word.lang),
  );
  const voice = useSpokenInput(async (samples) => {
    const checked = await words.checkRepeat(word.id, samples);
    if (!checked.heard) throw new Error(t("assistant.heardNothing"));
    setResult(checked);
  });
  const isListening = voice.phase === "listening";

  return (
    <>
      <Wrap style={styles.buttons}>
        {hasVoice && (
          <Button
            small
            kind="secondary"
            icon={Volume2}
            label={t("words.drill.listen")}
            disabled={isListening}
            onPress={say}
          />
        )}
        <Button
          small
          kind="secondary"
          icon={Mic}
          label={t(
            isListening ? "assistant.doneSpeaking" : "words.drill.repeat",
          )}
          busy={voice.phase === "working"}
          onPress={isListening ? voice.finish : voice.start}
        />
      </Wrap>
      {result && voice.phase === "idle" && (
        <Notice
          tone={result.isRight ? "good" : "caution"}
          text={t(
            result.isRight ? "words.drill.right" : "words.drill.wrong",
            result,
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: "center" } });
