import { Mutex } from "async-mutex";

import { i18n } from "@/localization";
import type { BackgroundActivity, Device } from "@/native";
import { logFailure } from "@/utils";

import type { Plan } from "./policy";

/** One job's end and the next one's start are moments apart, and Android would not start the service again. */
const STOP_DELAY_MS = 1000;
const RETRY_MS = 2000;

function activityOf({ activity, wait }: Plan): BackgroundActivity | null {
  if (!activity) return null;
  const title = i18n.t(`recorder.notice.${activity}`);
  if (activity === "waiting")
    return {
      kind: activity,
      title,
      body: i18n.t(
        wait === "openOrCharge"
          ? "recorder.wait.openOrCharge"
          : "models.stage.waitingForWifi",
      ),
    };
  return {
    kind: activity === "paused" ? "recording" : activity,
    title,
    body: i18n.t("recorder.notice.onThisPhone"),
  };
}

/** Has the system keep the app alive for a plan's activity. `onChange` is called when its answer is known. */
export function createKeepAlive(
  { background, system }: Device,
  onChange: () => void,
) {
  const lock = new Mutex();
  let wanted: BackgroundActivity | null = null;
  let held: BackgroundActivity | null = null;
  let isRefused = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const ask = () =>
    lock.runExclusive(async () => {
      const asked = wanted;
      clearTimeout(timer);
      try {
        await background.keepAlive(asked);
        held = asked;
        isRefused = false;
      } catch (error) {
        if (!isRefused) logFailure("keep alive", error);
        isRefused = true;
        timer = setTimeout(retry, RETRY_MS);
      }
      onChange();
    });

  // From the background a refusal is final, and asking for the microphone's service would crash the app.
  function retry() {
    if (isRefused && (system.inForeground() || !wanted)) void ask();
  }

  return {
    isHeld: () => held !== null,
    retry,
    follow(plan: Plan) {
      const next = activityOf(plan);
      if (JSON.stringify(next) === JSON.stringify(wanted)) return;
      wanted = next;
      clearTimeout(timer);
      if (!next && held && background.platform === "android")
        timer = setTimeout(ask, STOP_DELAY_MS);
      else if (isRefused) retry();
      else void ask();
    },
    /** iOS counts its half minute from the last request. */
    renew() {
      if (wanted && background.platform === "ios") void ask();
    },
    /** The system took the service away. */
    lose() {
      held = null;
      isRefused = true;
      onChange();
      retry();
    },
    async close() {
      wanted = null;
      if (held || lock.isLocked()) await ask();
      clearTimeout(timer);
    },
  };
}
