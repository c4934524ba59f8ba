import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAction, useDiary, useSettings } from "@/hooks";

import { RestoreButton } from "./RestoreButton";

/** Says that the database was lost or damaged. It is `bare` on a screen that has its own Restore button. */
export function RescueNotice({ bare = false }) {
  const { t } = useTranslation();
  const { settings } = useDiary();
  const { rescuedFrom } = useSettings();
  const [dismiss] = useAction(() => settings.update({ rescuedFrom: null }));
  if (!rescuedFrom) return null;
  return (
    <Notice tone="caution" text={t(`archive.rescuedFrom.${rescuedFrom}`)}>
      {!bare && (
        <>
          <RestoreButton small kind="neutral" />
          <Button
            small
            kind="neutral"
            label={t("archive.dismiss")}
            onPress={dismiss}
          />
        </>
      )}
    </Notice>
  );
}
