import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, ProgressBar, Text } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import type { ModelStatus } from "@/services/ai/models";
import { space, TOUCH_TARGET } from "@/theme";

/** A line of small text with buttons at its end, which move below it when there is no room. */
export function CardFoot({
  text,
  warns,
  children,
}: {
  text: string;
  warns?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={styles.foot}>
      <Text
        variant="caption"
        tone={warns ? "caution" : "soft"}
        role={warns ? "alert" : undefined}
        tabular
        style={styles.words}
      >
        {text}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function useStageText() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({
    stage,
    progress,
    downloadBytes,
    errorText,
    replacedBy,
  }: ModelStatus) => {
    if (stage === "error")
      return replacedBy
        ? t("models.replaced", { reason: errorText })
        : errorText!;
    if (stage === "absent") return format.size(downloadBytes);
    return t(`models.stage.${stage}`, {
      percent: format.percent(progress),
      done: format.size(progress * downloadBytes),
      total: format.size(downloadBytes),
    });
  };
}

/** The size, progress and one action of a model that is not ready. `children` are further buttons. */
export function DownloadControls({
  model,
  children,
}: {
  model: ModelStatus;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { models } = useDiary();
  const stageText = useStageText();
  const [download] = useAction(() => models.download([model.id]));
  const [pause] = useAction(() => models.pause([model.id]));
  const running = model.state === "downloading";
  const label = running
    ? t("models.pause")
    : model.stage === "paused"
      ? t("models.resume")
      : t(model.stage === "error" ? "common.retry" : "common.download");
  return (
    <View style={styles.controls}>
      {(running || model.stage === "paused") && (
        <ProgressBar value={model.progress} label={model.title} />
      )}
      <CardFoot text={stageText(model)} warns={model.stage === "error"}>
        {children}
        <Button
          small
          kind={running ? "plain" : "secondary"}
          icon={model.stage === "absent" ? Download : undefined}
          label={label}
          aria-label={`${label}: ${model.title}`}
          onPress={running ? pause : download}
        />
      </CardFoot>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs },
  foot: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    marginBottom: -space.sm,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    paddingVertical: space.sm,
  },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginLeft: "auto",
    columnGap: space.xs,
  },
});
