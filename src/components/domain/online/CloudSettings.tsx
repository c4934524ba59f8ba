import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Field,
  Group,
  OptionSheet,
  Row,
  TextSheet,
} from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useSettings } from "@/hooks";
import type { CloudProvider } from "@/models";
import { CLOUD_PROVIDERS } from "@/services/extras/online";
import { messageOf } from "@/utils";

const PROVIDER_OPTIONS = Object.entries(CLOUD_PROVIDERS).map(
  ([value, { title }]) => ({ value: value as CloudProvider, label: title }),
);

function KeyForm({ provider }: { provider: CloudProvider }) {
  const { t } = useTranslation();
  const { online } = useDiary();
  const [key, setKey] = useState("");
  const [error, setError] = useState<string | null>(null);
  const save = () =>
    online.cloud
      .saveKey(provider, key)
      .catch((failure: unknown) => setError(messageOf(failure)));
  return (
    <Card>
      <Field
        label={t("online.cloud.key")}
        hint={t("online.cloud.keyHint")}
        error={error}
        value={key}
        onChangeText={(text) => {
          setKey(text);
          setError(null);
        }}
        onSubmitEditing={save}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        label={t("online.cloud.saveKey")}
        disabled={!key}
        onPress={save}
      />
    </Card>
  );
}

/** Every saved key can be deleted, whichever provider is chosen, and with cloud AI off too. */
export function SavedKeys() {
  const { t } = useTranslation();
  const { cloud } = useDiary().online;
  const { data: saved } = useDiaryQuery(
    ["cloud-keys"],
    ["settings"],
    async () => {
      const held = await Promise.all(
        PROVIDER_OPTIONS.map(({ value }) => cloud.hasKey(value)),
      );
      return PROVIDER_OPTIONS.filter((_, at) => held[at]);
    },
  );
  const [removeKey] = useAction(cloud.removeKey);
  if (!saved?.length) return null;
  return (
    <Group>
      {saved.map(({ value, label }) => (
        <Row
          key={value}
          title={`${t("online.cloud.key")} · ${label}`}
          subtitle={t("online.cloud.keySaved")}
          trailing={
            <Button
              small
              kind="danger"
              label={t("common.delete")}
              onPress={() => removeKey(value)}
            />
          }
        />
      ))}
    </Group>
  );
}

export function CloudSettings({ provider }: { provider: CloudProvider }) {
  const { t } = useTranslation();
  const { settings, online } = useDiary();
  const { title, defaultModel } = CLOUD_PROVIDERS[provider];
  const model = useSettings().cloudModel ?? defaultModel;
  const [sheet, setSheet] = useState<"provider" | "model" | null>(null);
  const { data: hasKey } = useDiaryQuery(
    ["cloud-key", provider],
    ["settings"],
    () => online.cloud.hasKey(provider),
  );
  const [chooseProvider] = useAction(
    (cloudProvider: CloudProvider) =>
      cloudProvider !== provider &&
      settings.update({ cloudProvider, cloudModel: null }),
  );
  return (
    <>
      <Group>
        <Row
          title={t("online.cloud.provider")}
          value={title}
          onPress={() => setSheet("provider")}
        />
        <Row
          title={t("online.cloud.model")}
          value={model}
          onPress={() => setSheet("model")}
        />
      </Group>
      {hasKey === false && <KeyForm key={provider} provider={provider} />}
      {sheet === "provider" && (
        <OptionSheet
          title={t("online.cloud.provider")}
          options={PROVIDER_OPTIONS}
          value={provider}
          onChoose={chooseProvider}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "model" && (
        <TextSheet
          title={t("online.cloud.model")}
          label={t("online.cloud.modelName")}
          initial={model}
          onSave={(name) =>
            settings.update({ cloudModel: name.trim() || null })
          }
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
