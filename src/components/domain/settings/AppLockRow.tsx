import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui";
import { useAction, useDiary, useSettings } from "@/hooks";
import { canLock, verifyOwner } from "@/native/app-lock/app-lock";

export function AppLockRow() {
  const { t } = useTranslation();
  const { settings } = useDiary();
  const [change] = useAction(async (appLock: boolean) => {
    const hasPasscode = await canLock();
    if (appLock && !hasPasscode)
      throw new Error(t("settings.lock.needsPasscode"));
    if (!hasPasscode || (await verifyOwner(t("settings.lock.prompt"))))
      await settings.update({ appLock });
  });
  return (
    <SwitchRow
      icon={Lock}
      title={t("settings.lock.title")}
      subtitle={t("settings.lock.hint")}
      checked={useSettings().appLock}
      onChange={change}
    />
  );
}
