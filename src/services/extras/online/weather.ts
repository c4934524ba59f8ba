import type { DayWeather } from "@/models/weather";
import type { Coordinates } from "@/native";
import { dayKeyOf } from "@/utils";
import type { Core } from "@/services/pipeline";
import type { Network } from "@/services/network";
import type { DiaryRecord } from "@/services/database";

const TIME_LIMIT_MS = 8000;

function parseForecast(text: string): DayWeather {
  const { z } = require("zod") as typeof import("zod");
  const figure = z.tuple([z.number().nullable()]).transform(([value]) => value);
  const daily = z.object({
    weather_code: figure,
    temperature_2m_max: figure,
    temperature_2m_min: figure,
    precipitation_sum: figure,
  });
  const day = z.object({ daily }).parse(JSON.parse(text)).daily;
  if (Object.values(day).every((value) => value === null))
    return { state: "unavailable" };
  return {
    state: "ready",
    code: day.weather_code,
    highC: day.temperature_2m_max,
    lowC: day.temperature_2m_min,
    rainMm: day.precipitation_sum,
  };
}

/** Two decimals are about a kilometre. */
const forecastPath = ({ lat, lon }: Coordinates, dayKey: string) =>
  `/v1/forecast?${new URLSearchParams({
    latitude: lat.toFixed(2),
    longitude: lon.toFixed(2),
    daily:
      "weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum",
    timezone: "auto",
    start_date: dayKey,
    end_date: dayKey,
  })}`;

export function createWeather({
  device,
  settings,
  system,
  network,
}: Core & { network: Network }) {
  async function placeOf(dayKey: string, records: DiaryRecord[]) {
    for (const { lat, lon } of settings.get().places ? records : [])
      if (lat !== null && lon !== null) return { lat, lon };
    return dayKey === dayKeyOf(system.now(), system.timeZone())
      ? device.location.current()
      : null;
  }

  async function ask(
    dayKey: string,
    records: DiaryRecord[],
  ): Promise<DayWeather> {
    if ((await network.connection()) === "offline")
      return { state: "unavailable" };
    const place = await placeOf(dayKey, records);
    if (!place) return { state: "noPlace" };
    const { status, text } = await network.ask("weather", {
      path: forecastPath(place, dayKey),
      timeoutMs: TIME_LIMIT_MS,
    });
    return status === 200 ? parseForecast(text) : { state: "unavailable" };
  }

  /** Null when the switch is off. `earlier` is the last recap's, so that a day is asked for once. Never rejects. */
  return async function weatherFor(
    dayKey: string,
    records: DiaryRecord[],
    earlier?: DayWeather | null,
  ): Promise<DayWeather | null> {
    if (!settings.get().weather) return null;
    if (earlier?.state === "ready") return earlier;
    return ask(dayKey, records).catch((): DayWeather => ({
      state: "unavailable",
    }));
  };
}
