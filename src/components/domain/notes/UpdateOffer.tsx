import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Notice } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import type { TodoUpdate } from "@/services/summaries/notes";
import { space } from "@/theme";

/** What a later record says of a to-do. Nothing changes until the user agrees. */
export function UpdateOffer({
  todoId,
  update,
}: {
  todoId: string;
  update: TodoUpdate;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { notes } = useDiary();
  const [answer] = useAction((accepted: boolean) =>
    notes.answerUpdate(todoId, update, accepted),
  );
  const { text, movedTo } = update;
  return (
    <View style={styles.offer}>
      <Notice text={t("notes.update.said", { text })}>
        <Button
          small
          kind="secondary"
          label={
            movedTo
              ? t("notes.update.move", { day: format.day(movedTo) })
              : t("notes.update.tick")
          }
          onPress={() => answer(true)}
        />
        <Button
          small
          kind="plain"
          label={t("notes.update.keep")}
          onPress={() => answer(false)}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.md, paddingBottom: space.md },
});
