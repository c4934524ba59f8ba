import CloudSun from "lucide-react-native/icons/cloud-sun";
import Globe from "lucide-react-native/icons/globe";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared";
import { Group, Notice, Section, SwitchRow, Text } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useSettings } from "@/hooks";
import { describeProblem } from "@/localization";

import { CloudSettings, SavedKeys } from "./CloudSettings";

export function OnlineScreen() {
  const { t } = useTranslation();
  const { settings, online, device } = useDiary();
  const { weather, cloudAI, cloudProvider, webLookups, cloudSync } =
    useSettings();
  const [update] = useAction(settings.update);
  const location = useDiaryQuery(["location allowed"], ["settings"], () =>
    device.location.isAllowed(),
  );
  const [switchWeather] = useAction(async (on: boolean) => {
    await settings.update({ weather: on });
    if (on) await device.location.requestPermission();
    await location.refetch();
  });
  const { data: syncNote } = useDiaryQuery(
    ["sync-note"],
    ["settings"],
    async () => online.sync.note(),
  );

  return (
    <Screen title={t("online.title")}>
      <Text variant="detail" tone="soft">
        {t("online.intro")}
      </Text>
      <Section>
        <Group>
          <SwitchRow
            icon={CloudSun}
            title={t("online.weather.switch")}
            subtitle={t("online.weather.about")}
            checked={weather}
            onChange={switchWeather}
          />
        </Group>
        {weather && location.data === false && (
          <Notice tone="caution" text={t("online.weather.noLocation")} />
        )}
      </Section>
      <Section>
        <Group>
          <SwitchRow
            icon={Sparkles}
            title={t("online.cloud.switch")}
            subtitle={t("online.cloud.about")}
            checked={cloudAI}
            onChange={(on) =>
              update({ cloudAI: on, cloudProvider: cloudProvider ?? "openai" })
            }
          />
        </Group>
        {cloudAI && <CloudSettings provider={cloudProvider ?? "openai"} />}
        <SavedKeys />
      </Section>
      <Section>
        <Group>
          <SwitchRow
            icon={Globe}
            title={t("online.lookups.switch")}
            subtitle={t("online.lookups.about")}
            checked={webLookups}
            onChange={(on) => update({ webLookups: on })}
          />
          <SwitchRow
            icon={RefreshCw}
            title={t("online.sync.switch")}
            subtitle={t("online.sync.about")}
            checked={cloudSync}
            onChange={(on) => update({ cloudSync: on })}
          />
        </Group>
        {!!syncNote && (
          <Notice tone="caution" text={describeProblem(syncNote)} />
        )}
      </Section>
    </Screen>
  );
}
