import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { Question } from "@/stores/messages";
import { corner, lift, space, themedStyles } from "@/theme";

import { Button } from "../Button";
import { noteOverlayClosed, Overlay } from "../overlay/Overlay";
import { Text } from "../Text";

export function ConfirmDialog({
  title,
  message,
  action,
  decline,
  destroys,
  answer,
}: Question & { answer: (agreed: boolean) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  function choose(agreed: boolean) {
    // Whoever asked may go on before this has unmounted.
    noteOverlayClosed();
    answer(agreed);
  }
  return (
    <Overlay
      label={title}
      onClose={() => choose(false)}
      layout={styles.layout}
      panel={styles.panel}
      rise={24}
    >
      <ScrollView contentContainerStyle={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" tone="soft">
            {message}
          </Text>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          kind="neutral"
          label={decline ?? t("common.cancel")}
          onPress={() => choose(false)}
          style={styles.button}
        />
        <Button
          kind={destroys ? "destructive" : "primary"}
          label={action}
          onPress={() => choose(true)}
          style={styles.button}
        />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  layout: { justifyContent: "center", alignItems: "center", padding: space.xl },
  panel: {
    width: "100%",
    maxWidth: 360,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: palette.fill,
    backgroundColor: palette.card,
    boxShadow: lift.popover,
  },
  words: { padding: space.xl, gap: space.sm },
  // Long labels go one over the other.
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  button: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
}));
