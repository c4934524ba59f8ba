import { useFocusEffect, useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Card, Notice, ProgressBar, Text } from "@/components/ui";
import {
  dismissOutcome,
  useArchiveWork,
  watchArchiveWork,
} from "@/stores/archive";
import { space } from "@/theme";

/** The export or restore under way, or how it ended. That stays until it is dismissed, on whichever screen the user is by then. */
export function ArchiveWork() {
  const { t } = useTranslation();
  const { work, outcome } = useArchiveWork();
  const isInFront = useIsFocused();
  useFocusEffect(watchArchiveWork);
  if (!isInFront) return null;
  if (work)
    return (
      <Card style={{ gap: space.md }}>
        <Text variant="strong">{t(`archive.${work.kind}`)}</Text>
        <ProgressBar value={work.fraction} label={t(`archive.${work.kind}`)} />
        <Text variant="detail" tone="soft">
          {t("archive.keepOpen")}
        </Text>
      </Card>
    );
  if (!outcome) return null;
  const { done, wrong } = outcome;
  return (
    <Notice
      tone={!wrong ? "good" : done ? "caution" : "danger"}
      text={[done, wrong].filter(Boolean).join("\n\n")}
    >
      <Button
        small
        kind="neutral"
        label={t("archive.dismiss")}
        onPress={dismissOutcome}
      />
    </Notice>
  );
}
