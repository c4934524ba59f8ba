import { Mutex } from "async-mutex";

import { i18n } from "@/localization";
import type { HealthFigures } from "@/models/health-figures";
import type { Health } from "@/native";
import type { Core } from "@/services/pipeline";
import { logged } from "@/utils";

import { dueNudge, nightBefore, wholeDay } from "./nudges";
import { minutesAsleep } from "./sleep";

const CHECK_EVERY_MS = 5 * 60_000;
const NOTICE_ID = "health-nudge";

/** The user may allow one kind of data and not another, so a read that fails counts as no data. */
const forgiving = (health: Health): Health => ({
  ...health,
  steps: (span) =>
    health.steps(span).catch(logged("health-helper steps", null)),
  heartRate: (span) =>
    health.heartRate(span).catch(logged("health-helper heartRate", null)),
  sleep: (span) => health.sleep(span).catch(logged("health-helper sleep", [])),
});

const rounded = (value: number | null) => value && Math.round(value);

export function createHealthHelper({
  device,
  settings,
  system,
  lifecycle,
}: Core) {
  const { notifier } = device;
  const health = forgiving(device.health);
  const lock = new Mutex();
  let timer: ReturnType<typeof setInterval> | undefined;
  const nudgesAreOn = () =>
    settings.get().healthHelper && settings.get().healthNudges;

  const nudgeIfDue = () =>
    lock.runExclusive(async () => {
      if (!nudgesAreOn()) return;
      const now = system.now();
      const nudge = await dueNudge(
        health,
        now,
        system.timeZone(),
        settings.get().lastNudgeAt,
      );
      if (!nudge || !nudgesAreOn()) return;
      await settings.update({ lastNudgeAt: now.toISOString() });
      // No figure is named, since a notice shows on the lock screen.
      await notifier.show({
        id: NOTICE_ID,
        title: i18n.t(`health.nudge.${nudge}.title`),
        body: i18n.t(`health.nudge.${nudge}.body`),
      });
    });
  const checkQuietly = () =>
    nudgeIfDue().catch(logged("health-helper nudgeIfDue"));

  async function followSwitches() {
    clearInterval(timer);
    if (nudgesAreOn()) {
      timer = setInterval(checkQuietly, CHECK_EVERY_MS);
      void checkQuietly();
    }
    // Where the system grants no background time, nudges still come while the app is open.
    await health
      .checkInBackground(nudgesAreOn() ? checkQuietly : null)
      .catch(logged("health-helper checkInBackground"));
  }

  lifecycle.onStart(() => {
    settings.follow("healthHelper", followSwitches);
    settings.follow("healthNudges", followSwitches);
    lifecycle.onClose(
      system.listen((event) => event === "foreground" && void checkQuietly()),
    );
    return followSwitches();
  });
  lifecycle.onClose(() => {
    clearInterval(timer);
    return lock.waitForUnlock();
  });

  return {
    nudgeIfDue,
    /** Asks for access first. Returns false, and stays off, where there is none. */
    async turnOn() {
      if (!(await health.requestAccess())) return false;
      if (settings.get().healthNudges) await notifier.requestPermission();
      await settings.update({ healthHelper: true });
      return true;
    },
    /** The day's figures for `healthJson`, or null when the helper is off. Never rejects. */
    async figuresFor(
      dayKey: string,
      timeZone = system.timeZone(),
    ): Promise<HealthFigures | null> {
      if (!settings.get().healthHelper) return null;
      const day = wholeDay(dayKey, timeZone);
      const night = nightBefore(dayKey, timeZone);
      return {
        steps: rounded(await health.steps(day)),
        sleepMinutes: minutesAsleep(await health.sleep(night), night),
        heartRate: rounded(await health.heartRate(day)),
      };
    },
  };
}
