import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  CheckRow,
  Group,
  Row,
  SearchField,
  Sheet,
  Text,
  type Glyph,
} from "@/components/ui";
import { useAction, useDiary, useFormat, useSettings } from "@/hooks";
import { useSpeechLanguages } from "@/hooks/useSpeechLanguages";

export function SpokenLanguagesRow({ icon }: { icon?: Glyph }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { spokenLangs } = useSettings();
  const [update] = useAction(useDiary().settings.update);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={t("settings.languages.spoken")}
        subtitle={
          spokenLangs.map(format.language).join(" · ") ||
          t("settings.languages.any")
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <SpokenSheet
          onChange={(languages) => update({ spokenLangs: languages })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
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
