import Clock from "lucide-react-native/icons/clock";
import FolderDown from "lucide-react-native/icons/folder-down";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared";
import { Button, Group, Row, Section, Text } from "@/components/ui";
import { useDiary, useFormat, useSettings } from "@/hooks";
import { exportDiary, useArchiveWork } from "@/stores/archive";

import { ArchiveWork } from "./ArchiveWork";
import { DamagedCopy } from "./DamagedCopy";
import { RestoreButton } from "./RestoreButton";

export function DataScreen() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { lastExportAt } = useSettings();
  const format = useFormat();
  const isBusy = useArchiveWork(({ work }) => work !== null);

  return (
    <Screen title={t("archive.title")}>
      <Text variant="detail" tone="soft">
        {t("archive.intro")}
      </Text>
      <Group>
        <Row
          icon={Clock}
          title={t("archive.lastExport")}
          subtitle={
            lastExportAt ? format.dateTime(lastExportAt) : t("archive.never")
          }
        />
      </Group>
      <ArchiveWork />
      <Section footnote={t("archive.exportNote")}>
        <Button
          icon={FolderDown}
          label={t("archive.export")}
          disabled={isBusy}
          onPress={() => exportDiary(diary)}
        />
      </Section>
      <Section footnote={t("archive.restoreNote")}>
        <RestoreButton />
      </Section>
      <DamagedCopy />
    </Screen>
  );
}
