import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, Hairline, Text } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import type { ModelStatus } from "@/services/ai/models";
import { askToConfirm } from "@/stores";
import { corner, space, themedStyles } from "@/theme";

import { descriptionOf } from "./descriptions";
import { CardFoot, DownloadControls } from "./DownloadControls";

/** One model: what it is for, its size, licence and state, and what can be done with it. */
export function ModelPanel({ model }: { model: ModelStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { models } = useDiary();
  const { id, title, state } = model;
  const [choose] = useAction(() => models.choose(id));
  const [remove, removing] = useAction(async () => {
    const question = {
      title: t("models.deleteTitle", { name: title }),
      message: t("models.deleteBody"),
      action: t("common.delete"),
    };
    if (await askToConfirm(question)) await models.remove(id);
  });
  const deleteButton = model.storedBytes > 0 && state !== "downloading" && (
    <Button
      small
      kind="danger"
      label={t("common.delete")}
      aria-label={`${t("common.delete")}: ${title}`}
      busy={removing}
      onPress={remove}
    />
  );

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.panel, model.inUse && styles.inUse]}
    >
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={3}
          variant="title"
          style={styles.title}
        >
          {title}
        </Text>
        {model.inUse && <Chip tone="accent" label={t("models.inUse")} />}
      </View>
      <Text variant="detail" tone="soft">
        {t(descriptionOf(id))}
      </Text>
      {model.licence && (
        <Text variant="caption" tone="faint">
          {t("models.licence", { licence: model.licence })}
        </Text>
      )}
      <Hairline />
      {!model.fits ? (
        <CardFoot
          text={t("models.needsMemory", { gigabytes: model.needsGigabytes })}
        >
          {deleteButton}
        </CardFoot>
      ) : state === "ready" ? (
        <CardFoot
          text={t("models.stored", { size: format.size(model.storedBytes) })}
        >
          {deleteButton}
          {!model.inUse && (
            <Button
              small
              kind="secondary"
              label={t("models.use")}
              aria-label={`${t("models.use")}: ${title}`}
              onPress={choose}
            />
          )}
        </CardFoot>
      ) : (
        <DownloadControls model={model}>{deleteButton}</DownloadControls>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.fill,
    backgroundColor: palette.card,
  },
  inUse: { borderColor: palette.accent },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  title: { flexShrink: 1 },
}));
