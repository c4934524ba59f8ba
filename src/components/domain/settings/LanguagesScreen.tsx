import { useTranslation } from "react-i18next";

import { LanguageRow, Screen } from "@/components/shared";
import { Group, Section } from "@/components/ui";
import { useAction, useDiary, useSettings } from "@/hooks";

import { Corrections } from "./Corrections";
import { SpokenLanguagesRow } from "./SpokenLanguagesRow";

export function LanguagesScreen() {
  const { t } = useTranslation();
  const { uiLang, nativeLang } = useSettings();
  const [update] = useAction(useDiary().settings.update);
  return (
    <Screen title={t("settings.languages.title")}>
      <Section footnote={t("settings.languages.modelMade")}>
        <Group>
          <LanguageRow
            title={t("settings.languages.interface")}
            value={uiLang}
            onChoose={(language) => update({ uiLang: language })}
          />
        </Group>
      </Section>
      <Section footnote={t("settings.languages.nativeHint")}>
        <Group>
          <LanguageRow
            title={t("settings.languages.native")}
            value={nativeLang}
            onChoose={(language) => update({ nativeLang: language })}
          />
        </Group>
      </Section>
      <Section footnote={t("settings.languages.spokenHint")}>
        <Group>
          <SpokenLanguagesRow />
        </Group>
      </Section>
      <Corrections />
    </Screen>
  );
}
