import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Mic from "lucide-react-native/icons/mic";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dock } from "@/components/shared";
import { Field, IconButton, Spinner, Text } from "@/components/ui";
import { useDiary } from "@/hooks";
import { useSpokenInput } from "@/hooks/useSpokenInput";
import { space, TOUCH_TARGET } from "@/theme";

/** People stop to think in the middle of a question. */
const THINKING_PAUSE_MS = 2500;

interface Props {
  initial: string;
  /** The name of the one record that questions are about. */
  about?: string;
  onWiden: () => void;
  /** Resolves to whether it was answered. */
  onAsk: (question: string) => Promise<boolean>;
  /** Given while an answer is under way. */
  onStop?: () => void;
}

export function Composer({ initial, about, onWiden, onAsk, onStop }: Props) {
  const { t } = useTranslation();
  const { assistant } = useDiary();
  const [typed, setTyped] = useState(initial);

  async function send(question: string) {
    if (onStop) return;
    setTyped("");
    if (!(await onAsk(question))) setTyped((since) => since || question);
  }

  const voice = useSpokenInput(async (samples) => {
    const heard = await assistant.hear(samples);
    if (!heard) throw new Error(t("assistant.heardNothing"));
    void send(heard);
  }, THINKING_PAUSE_MS);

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
    <Dock>
      {!!about && (
        <View style={styles.row}>
          <Text
            variant="label"
            tone="accent"
            numberOfLines={1}
            style={styles.field}
          >
            {t("assistant.about", { name: about })}
          </Text>
          <IconButton
            icon={X}
            size={18}
            tone="soft"
            label={t("assistant.widen")}
            onPress={onWiden}
          />
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <Field
            compact
            label={t(
              voice.phase === "listening"
                ? "assistant.listening"
                : about
                  ? "assistant.askAbout"
                  : "assistant.question",
            )}
            editable={voice.phase === "idle"}
            returnKeyType="send"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => void send(typed)}
          />
        </View>
        <View style={styles.action}>{action()}</View>
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  field: { flex: 1 },
  action: { width: TOUCH_TARGET, alignItems: "center" },
});
