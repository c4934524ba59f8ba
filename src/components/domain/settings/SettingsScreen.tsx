import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Cloud from "lucide-react-native/icons/cloud";
import Cpu from "lucide-react-native/icons/cpu";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import MapPin from "lucide-react-native/icons/map-pin";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Users from "lucide-react-native/icons/users";
import Watch from "lucide-react-native/icons/watch";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Screen } from "@/components/shared";
import { Group, OptionSheet, Row, Section, SwitchRow } from "@/components/ui";
import { INTERFACE_LANGUAGES } from "@/constants";
import { useAction, useDiary, useFormat, useSettings } from "@/hooks";

import { Advice } from "./Advice";
import { AppLockRow } from "./AppLockRow";
import { StorageCard } from "./StorageCard";

const THEMES = ["system", "light", "dark"] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const diary = useDiary();
  const settings = useSettings();
  const [update] = useAction(diary.settings.update);
  const [setPlaces] = useAction(diary.places.setEnabled);
  const [choosingTheme, setChoosingTheme] = useState(false);
  const onOrOff = (on: boolean) => t(on ? "common.on" : "common.off");
  const usesOnline =
    settings.weather ||
    settings.webLookups ||
    settings.cloudSync ||
    settings.cloudAI;

  return (
    <Screen title={t("settings.title")}>
      <Group>
        <Row
          icon={Languages}
          title={t("settings.languages.title")}
          value={INTERFACE_LANGUAGES[settings.uiLang]}
          onPress={() => router.push("/settings/languages")}
        />
        <Row
          icon={SunMoon}
          title={t("settings.theme.title")}
          value={t(`settings.theme.${settings.theme}`)}
          onPress={() => setChoosingTheme(true)}
        />
        <Row
          icon={Cpu}
          title={t("models.title")}
          onPress={() => router.push("/settings/models")}
        />
        <Row
          icon={Users}
          title={t("people.title")}
          onPress={() => router.push("/people")}
        />
      </Group>

      <Section label={t("settings.privacy")}>
        <Group>
          <AppLockRow />
          <SwitchRow
            icon={MapPin}
            title={t("settings.places.title")}
            subtitle={t("settings.places.hint")}
            checked={settings.places}
            onChange={setPlaces}
          />
          <Row
            icon={Cloud}
            title={t("online.title")}
            value={onOrOff(usesOnline)}
            onPress={() => router.push("/settings/online")}
          />
          <Row
            icon={HeartPulse}
            title={t("health.title")}
            value={onOrOff(settings.healthHelper)}
            onPress={() => router.push("/settings/health")}
          />
        </Group>
      </Section>

      {Platform.OS !== "android" && (
        <Section footnote={t("watch.workout.body")}>
          <Group>
            <SwitchRow
              icon={Watch}
              title={t("watch.workout.title")}
              checked={settings.watchWorkout}
              onChange={(watchWorkout) => update({ watchWorkout })}
            />
          </Group>
        </Section>
      )}

      <Section label={t("settings.storage.title")}>
        <StorageCard />
        <Group>
          <Row
            icon={Archive}
            title={t("archive.title")}
            subtitle={
              settings.lastExportAt
                ? t("settings.data.lastExport", {
                    date: format.date(settings.lastExportAt),
                  })
                : t("settings.data.neverExported")
            }
            onPress={() => router.push("/settings/data")}
          />
        </Group>
      </Section>

      <Advice />

      <Group>
        <Row
          icon={Stethoscope}
          title={t("check.title")}
          onPress={() => router.push("/settings/check")}
        />
        <Row
          icon={Info}
          title={t("settings.about.title")}
          onPress={() => router.push("/settings/about")}
        />
      </Group>

      {choosingTheme && (
        <OptionSheet
          title={t("settings.theme.title")}
          options={THEMES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={settings.theme}
          onChoose={(theme) => update({ theme })}
          onClose={() => setChoosingTheme(false)}
        />
      )}
    </Screen>
  );
}
