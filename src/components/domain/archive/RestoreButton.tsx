import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useDiary } from "@/hooks";
import { restoreDiary, useArchiveWork } from "@/stores/archive";

export function RestoreButton(
  look: Pick<ComponentProps<typeof Button>, "kind" | "small">,
) {
  const { t } = useTranslation();
  const diary = useDiary();
  const isBusy = useArchiveWork(({ work }) => work !== null);
  return (
    <Button
      kind="secondary"
      {...look}
      icon={ArchiveRestore}
      label={t("archive.restore")}
      disabled={isBusy}
      onPress={() => restoreDiary(diary)}
    />
  );
}
