import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Clock from "lucide-react-native/icons/clock";
import FolderDown from "lucide-react-native/icons/folder-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared";
import {
  Button,
  Card,
  Group,
  Notice,
  ProgressBar,
  Row,
  Section,
  Text,
} from "@/components/ui";
import { useDiary, useFormat, useSettings } from "@/hooks";
import { trackArchiveWork, useArchiveWork } from "@/stores/archive";
import { messageOf } from "@/utils";

export function DataScreen() {
  const { t } = useTranslation();
  const { archive, device } = useDiary();
  const { lastExportAt } = useSettings();
  const format = useFormat();
  const { work } = useArchiveWork();
  const [outcome, setOutcome] = useState<{
    text: string;
    tone: "good" | "danger";
  } | null>(null);

  // The cause of a refusal is too long for the message pill, so it stays on the page.
  async function report(run: () => Promise<string | null>) {
    setOutcome(null);
    try {
      const text = await run();
      if (text) setOutcome({ text, tone: "good" });
    } catch (error) {
      setOutcome({ text: messageOf(error), tone: "danger" });
    }
  }

  async function exportAll() {
    const counts = await trackArchiveWork("exporting", archive.save);
    return counts && t("archive.exported", { count: counts.records });
  }

  const restore = () =>
    device.shareSheet.readPickedZip(async (file) => {
      const { records } = await trackArchiveWork("restoring", (onProgress) =>
        archive.restoreFrom(file, onProgress),
      );
      return records
        ? t("archive.restored", { count: records })
        : t("archive.nothingNew");
    });

  return (
    <Screen title={t("archive.title")}>
      <Text tone="soft">{t("archive.intro")}</Text>
      <Group>
        <Row
          icon={Clock}
          title={t("archive.lastExport")}
          subtitle={
            lastExportAt ? format.dateTime(lastExportAt) : t("archive.never")
          }
        />
      </Group>
      {work && (
        <Card style={{ gap: 12 }}>
          <Text variant="strong">{t(`archive.${work.kind}`)}</Text>
          <ProgressBar
            value={work.fraction}
            label={t(`archive.${work.kind}`)}
          />
          <Text variant="detail" tone="soft">
            {t("archive.keepOpen")}
          </Text>
        </Card>
      )}
      {outcome && <Notice {...outcome} />}
      <Section footnote={t("archive.exportNote")}>
        <Button
          icon={FolderDown}
          label={t("archive.export")}
          disabled={!!work}
          onPress={() => report(exportAll)}
        />
      </Section>
      <Section footnote={t("archive.restoreNote")}>
        <Button
          kind="secondary"
          icon={ArchiveRestore}
          label={t("archive.restore")}
          disabled={!!work}
          onPress={() => report(restore)}
        />
      </Section>
    </Screen>
  );
}
