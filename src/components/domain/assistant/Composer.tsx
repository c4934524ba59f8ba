import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dock } from "@/components/shared";
import { Field, IconButton, Spinner } from "@/components/ui";
import { useDiary } from "@/hooks";
import { useSpokenInput } from "@/hooks/useSpokenInput";
import { LONGEST_QUESTION } from "@/services/recall/assistant";
import { space, TOUCH_TARGET } from "@/theme";

interface Props {
  initial: string;
  /** Resolves to whether it was answered. */
  onAsk: (question: string) => Promise<boolean>;
  /** Given while an answer is under way. */
  onStop?: () => void;
}

export function Composer({ initial, onAsk, onStop }: Props) {
  const { t } = useTranslation();
  const { assistant } = useDiary();
  const [typed, setTyped] = useState(initial);

  async function send(question: string) {
    if (!question.trim() || onStop) return;
    setTyped("");
    if (!(await onAsk(question))) setTyped((since) => since || question);
  }

  const voice = useSpokenInput(async (samples) => {
    const heard = await assistant.hear(samples);
    if (!heard) throw new Error(t("assistant.heardNothing"));
    void send(heard);
  });

  function action() {
    if (onStop)
      return (
        <IconButton
          solid
          filled
          size={14}
          icon={Square}
          label={t("assistant.stop")}
          onPress={onStop}
        />
      );
    if (voice.phase === "working") return <Spinner />;
    if (voice.phase === "listening")
      return (
        <IconButton
          solid
          icon={Check}
          label={t("assistant.doneSpeaking")}
          onPress={voice.finish}
        />
      );
    return typed.trim() ? (
      <IconButton
        solid
        icon={ArrowUp}
        label={t("assistant.send")}
        onPress={() => send(typed)}
      />
    ) : (
      <IconButton
        solid
        icon={Mic}
        label={t("assistant.speak")}
        onPress={voice.start}
      />
    );
  }

  return (
    <Dock style={styles.dock}>
      <View style={styles.field}>
        <Field
          compact
          label={t(
            voice.phase === "listening"
              ? "assistant.listening"
              : "assistant.question",
          )}
          editable={voice.phase === "idle"}
          returnKeyType="send"
          maxLength={LONGEST_QUESTION}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => void send(typed)}
        />
      </View>
      <View style={styles.action}>{action()}</View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: "row", alignItems: "center", gap: space.sm },
  field: { flex: 1 },
  action: { width: TOUCH_TARGET, alignItems: "center" },
});
