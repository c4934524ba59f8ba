import Cloud from "lucide-react-native/icons/cloud";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSnow from "lucide-react-native/icons/cloud-snow";
import Sun from "lucide-react-native/icons/sun";
import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { Group, Notice, Row, Section } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { DayWeather } from "@/models/weather";

/** The last WMO code of each kind of sky. */
const SKIES = [
  [1, "clear", Sun],
  [3, "cloudy", Cloud],
  [48, "fog", CloudFog],
  [67, "rain", CloudRain],
  [77, "snow", CloudSnow],
  [82, "rain", CloudRain],
  [86, "snow", CloudSnow],
  [99, "storm", CloudLightning],
] as const;

/** A recap's weather section. */
export function WeatherCard({ weather }: { weather: DayWeather | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!weather) return null;
  if (weather.state !== "ready")
    return (
      <Section label={t("online.weather.title")}>
        <Notice icon={CloudOff} text={t(`online.weather.${weather.state}`)} />
      </Section>
    );

  const { code, lowC, highC, rainMm } = weather;
  const inFahrenheit = getLocales()[0].temperatureUnit === "fahrenheit";
  const degrees = [lowC, highC].flatMap((celsius) =>
    celsius === null
      ? []
      : `${Math.round(inFahrenheit ? celsius * 1.8 + 32 : celsius)} °${inFahrenheit ? "F" : "C"}`,
  );
  const [, sky, icon] =
    SKIES.find(([last]) => code !== null && code <= last) ?? [];
  return (
    <Section
      label={t("online.weather.title")}
      footnote={t("online.weather.credit")}
    >
      <Group>
        <Row
          icon={icon}
          title={t(sky ? `online.weather.sky.${sky}` : "online.weather.title")}
          value={degrees.join(" – ")}
          subtitle={
            rainMm
              ? t("online.weather.rain", { amount: format.number(rainMm) })
              : undefined
          }
        />
      </Group>
    </Section>
  );
}
