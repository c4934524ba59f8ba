import Bell from "lucide-react-native/icons/bell";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared";
import { Group, Notice, Section, SwitchRow } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useSettings } from "@/hooks";
import { dayKeyOf } from "@/utils";

import { BodyCard } from "./BodyCard";

export function HealthScreen() {
  const { t } = useTranslation();
  const { settings, health, system, device } = useDiary();
  const { healthHelper, healthNudges } = useSettings();
  const [problem, setProblem] = useState<"noAccess" | "noNotices" | null>(null);
  const [switchHelper] = useAction(async (on: boolean) => {
    if (!on) await settings.update({ healthHelper: false });
    setProblem(on && !(await health.turnOn()) ? "noAccess" : null);
  });
  const [switchNudges] = useAction(async (on: boolean) => {
    await settings.update({ healthNudges: on });
    setProblem(
      on && !(await device.notifier.requestPermission()) ? "noNotices" : null,
    );
  });
  const today = useDiaryQuery(["health-today"], ["settings"], () =>
    health.figuresFor(dayKeyOf(system.now(), system.timeZone())),
  );

  return (
    <Screen title={t("health.title")}>
      <Section
        footnote={t(healthHelper ? "health.nudgesHint" : "health.notMedical")}
      >
        <Group>
          <SwitchRow
            icon={HeartPulse}
            title={t("health.title")}
            subtitle={t("health.about")}
            checked={healthHelper}
            onChange={switchHelper}
          />
          {healthHelper && (
            <SwitchRow
              icon={Bell}
              title={t("health.nudges")}
              subtitle={t("health.nudgesAbout")}
              checked={healthNudges}
              onChange={switchNudges}
            />
          )}
        </Group>
      </Section>
      {problem && <Notice tone="caution" text={t(`health.${problem}`)} />}
      <BodyCard figures={today.data ?? null} />
    </Screen>
  );
}
