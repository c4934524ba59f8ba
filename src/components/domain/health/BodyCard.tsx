import Footprints from "lucide-react-native/icons/footprints";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";

import { Group, Row, Section } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { HealthFigures } from "@/models/health-figures";

/** A recap's body section. */
export function BodyCard({ figures }: { figures: HealthFigures | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!figures) return null;
  const shown = (value: number | null, text: (value: number) => string) =>
    value === null ? t("health.noData") : text(value);
  return (
    <Section label={t("health.body")} footnote={t("health.notMedical")}>
      <Group>
        <Row
          icon={Footprints}
          title={t("health.steps")}
          value={shown(figures.steps, format.number)}
        />
        <Row
          icon={Moon}
          title={t("health.sleep")}
          value={shown(figures.sleepMinutes, (minutes) =>
            format.span(minutes * 60_000),
          )}
        />
        <Row
          icon={HeartPulse}
          title={t("health.heartRate")}
          value={shown(figures.heartRate, (rate) =>
            t("health.beats", { rate }),
          )}
        />
      </Group>
    </Section>
  );
}
