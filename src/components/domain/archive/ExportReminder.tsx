import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";

export function ExportReminder() {
  const { t } = useTranslation();
  const { data: overdue } = useDiaryQuery(
    ["export-overdue"],
    ["settings", "records"],
    ({ archive }) => archive.isOverdue(),
  );
  if (!overdue) return null;
  return (
    <Notice tone="caution" text={t("archive.overdue")}>
      <Button
        small
        kind="neutral"
        label={t("archive.export")}
        onPress={() => router.push("/settings/data")}
      />
    </Notice>
  );
}
