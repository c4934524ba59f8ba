import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared";
import { CREDITS } from "@/constants/credits/credits";

import { Credits } from "./Credits";

export function LibrariesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.about.libraries")}>
      <Credits credits={CREDITS.libraries} />
    </Screen>
  );
}
