import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useFormat } from "@/hooks";
import { askToConfirm } from "@/stores/messages";

/** The app never deletes a damaged database by itself, so the user can. */
export function DamagedCopy() {
  const { t } = useTranslation();
  const format = useFormat();
  const { archive } = useDiary();
  const bytes = useDiaryQuery(
    ["damaged-copy"],
    ["settings"],
    archive.damagedBytes,
  );
  const [remove] = useAction(async () => {
    const agreed = await askToConfirm({
      title: t("archive.damagedCopy.remove"),
      message: t("archive.damagedCopy.warning"),
      action: t("common.delete"),
      destroys: true,
    });
    if (agreed) await archive.removeDamaged();
  });
  if (!bytes.data) return null;
  return (
    <Notice
      text={t("archive.damagedCopy.kept", { size: format.size(bytes.data) })}
    >
      <Button
        small
        kind="neutral"
        label={t("archive.damagedCopy.remove")}
        onPress={remove}
      />
    </Notice>
  );
}
