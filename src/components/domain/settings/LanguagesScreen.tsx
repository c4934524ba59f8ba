import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LanguageRow, Screen } from "@/components/shared";
import {
  Button,
  CheckRow,
  Group,
  Row,
  SearchField,
  Section,
  Sheet,
  Text,
} from "@/components/ui";
import { useAction, useDiary, useFormat, useSettings } from "@/hooks";
import { useSpeechLanguages } from "@/hooks/useSpeechLanguages";

import { Corrections } from "./Corrections";

export function LanguagesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { uiLang, nativeLang, spokenLangs } = useSettings();
  const [update] = useAction(useDiary().settings.update);
  const [choosing, setChoosing] = useState(false);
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
          <Row
            title={t("settings.languages.spoken")}
            subtitle={
              spokenLangs.map(format.language).join(" · ") ||
              t("settings.languages.any")
            }
            onPress={() => setChoosing(true)}
          />
        </Group>
      </Section>
      <Corrections />
      {choosing && (
        <SpokenSheet
          onChange={(languages) => update({ spokenLangs: languages })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

function SpokenSheet({
  onChange,
  onClose,
}: {
  onChange: (languages: string[]) => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(useSettings().spokenLangs);
  const [filter, setFilter] = useState("");
  const matches = useSpeechLanguages().filter(({ label }) =>
    label.toLowerCase().includes(filter.trim().toLowerCase()),
  );

  function tick(language: string, checked: boolean) {
    const next = checked
      ? [...chosen, language]
      : chosen.filter((other) => other !== language);
    setChosen(next);
    onChange(next);
  }

  return (
    <Sheet
      title={t("settings.languages.spoken")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <SearchField
        label={t("settings.languages.find")}
        value={filter}
        onChangeText={setFilter}
      />
      {matches.length ? (
        <Group>
          {matches.map(({ value, label }) => (
            <CheckRow
              key={value}
              title={label}
              checked={chosen.includes(value)}
              onChange={(checked) => tick(value, checked)}
            />
          ))}
        </Group>
      ) : (
        <Text tone="soft" center>
          {t("settings.languages.noMatch")}
        </Text>
      )}
    </Sheet>
  );
}
