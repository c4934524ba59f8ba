// What iOS and Android do to an app, as their documents and public reports have it. Times are in seconds.
import type { BackgroundActivity, SystemEvent } from "@/native";

const AUTO_LOCK = 30;
const IOS_CPU_LIMIT = { seconds: 48, within: 60 };
const IOS_BACKGROUND_TIME = 30;
const IOS_TASK = { after: 60, lasts: 90 };
/** How long after leaving the screen Android still starts a service. Without one, it then freezes the app. */
const ANDROID_GRACE = 5;
/** How long a warned app has to give up its large models. */
const MEMORY_GRACE = 20;

interface Work {
  left: number;
  /** Cores in use now. */
  cores(): number;
  end(): void;
}

/** One launch of the app, as the system sees it. */
export const newProcess = () => ({
  listeners: new Set<(event: SystemEvent) => void>(),
  work: new Set<Work>(),
  largeModels: new Set<string>(),
  cpuByStep: [] as number[],
  isCapturing: false,
  holdsScreen: false,
  service: null as BackgroundActivity["kind"] | null,
  onServiceLost: () => {},
  awakeUntil: 0,
  warnedAt: null as number | null,
  suspensions: 0,
  task: null as { expiry: AbortController; endsAt: number } | null,
  runTask: async (_expiry: AbortSignal) => {},
});

export type Process = ReturnType<typeof newProcess>;
export type Rules = ReturnType<typeof createRules>;

export function createRules(platform: "ios" | "android") {
  const isIos = platform === "ios";
  const phone = {
    platform,
    time: 0,
    inFront: true,
    touchedAt: 0,
    leftAt: 0,
    isCharging: false,
    batteryIsLow: false,
    hasWifi: true,
    /** How many of the next starts of a service are refused. */
    serviceRefusals: 0,
    /** When iOS may next start the processing task. The request outlives the app. */
    taskDueAt: null as number | null,
    app: null as Process | null,
  };

  const tell = (event: SystemEvent) =>
    [...(phone.app?.listeners ?? [])].forEach((listener) => listener(event));

  function endTask(app: Process, { expired = true } = {}) {
    if (expired) app.task?.expiry.abort();
    app.task = null;
    if (phone.taskDueAt !== null) phone.taskDueAt = phone.time + IOS_TASK.after;
  }

  const isRunning = (app: Process) =>
    phone.inFront ||
    phone.time < app.awakeUntil ||
    (isIos ? app.isCapturing || app.task !== null : app.service !== null);

  /** Does a second of the app's work. Returns why the system kills it, if it does. */
  function runSecond(app: Process) {
    let cpu = 0;
    for (const work of [...app.work]) {
      cpu += work.cores();
      if (--work.left <= 0) work.end();
    }
    const isWatched = isIos && !phone.inFront && !app.task;
    app.cpuByStep = isWatched
      ? [...app.cpuByStep, cpu].slice(-IOS_CPU_LIMIT.within)
      : [];
    if (
      app.cpuByStep.reduce((sum, part) => sum + part, 0) > IOS_CPU_LIMIT.seconds
    )
      return "killed for its CPU time";
    if (!app.largeModels.size || phone.inFront) app.warnedAt = null;
    if (app.warnedAt !== null && phone.time > app.warnedAt + MEMORY_GRACE)
      return "killed for its memory";
    if (
      !isIos &&
      app.isCapturing &&
      !phone.inFront &&
      app.service !== "recording"
    )
      return "lost the microphone, for lack of a service";
    return null;
  }

  const rules = {
    phone,
    isRunning,
    runSecond,
    leave() {
      if (!phone.inFront) return;
      Object.assign(phone, { inFront: false, leftAt: phone.time });
      if (phone.app)
        phone.app.awakeUntil = phone.time + (isIos ? 1 : ANDROID_GRACE);
      tell("background");
    },
    comeBack() {
      phone.touchedAt = phone.time;
      if (phone.inFront) return;
      phone.inFront = true;
      if (phone.app?.task) endTask(phone.app);
      tell("foreground");
    },
    /** Locks an untouched screen, and ends a task whose time is up or whose power is gone. */
    passSecond() {
      const { app } = phone;
      phone.time++;
      if (app?.holdsScreen) phone.touchedAt = phone.time;
      if (phone.time > phone.touchedAt + AUTO_LOCK) rules.leave();
      if (app?.task && (phone.time >= app.task.endsAt || !phone.isCharging))
        endTask(app);
    },
    taskIsDue: () =>
      !phone.inFront &&
      phone.isCharging &&
      !phone.app?.task &&
      phone.time >= (phone.taskDueAt ?? Infinity),
    grantTask(app: Process) {
      const own = {
        expiry: new AbortController(),
        endsAt: phone.time + IOS_TASK.lasts,
      };
      app.task = own;
      void app
        .runTask(own.expiry.signal)
        .then(() => app.task === own && endTask(app, { expired: false }));
    },
    askForTask(wanted: boolean) {
      if (wanted) phone.taskDueAt ??= phone.time + IOS_TASK.after;
      else if (phone.inFront) phone.taskDueAt = null;
    },
    keepAlive(app: Process, activity: BackgroundActivity | null) {
      if (isIos) {
        app.awakeUntil = phone.time + (activity ? IOS_BACKGROUND_TIME : 0);
        return;
      }
      const isNew =
        activity &&
        (!app.service ||
          (activity.kind === "recording" && app.service !== "recording"));
      const isAway =
        !phone.inFront && phone.time > phone.leftAt + ANDROID_GRACE;
      if (isNew && (isAway || phone.serviceRefusals-- > 0))
        throw new Error("ForegroundServiceStartNotAllowedException");
      app.service = activity?.kind ?? null;
    },
    /** Android's limit of six hours. */
    timeOutService() {
      if (
        !phone.app?.service ||
        phone.app.service === "recording" ||
        phone.inFront
      )
        return;
      Object.assign(phone.app, { service: null, awakeUntil: phone.time + 1 });
      phone.app.onServiceLost();
    },
    warnOfMemory() {
      if (!phone.app || !isRunning(phone.app)) return;
      phone.app.warnedAt ??= phone.time;
      tell("memory-warning");
    },
  };
  return rules;
}
