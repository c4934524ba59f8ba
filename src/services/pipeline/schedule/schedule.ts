import { Mutex } from "async-mutex";
import mitt from "mitt";

import { i18n } from "@/localization";
import type { ModelMemory } from "@/services/ai/memory/model-memory";
import type { Store } from "@/services/database";
import { logEvent, logged, throttleThread } from "@/utils";

import type { Queue } from "../queue/queue";

import { createKeepAlive } from "./keep-alive";
import { planFor, type Need, type Situation, type Wait } from "./policy";

const WAIT_NOTICE = "work-waits";
const MEMORY_REST_MS = 60_000;
/** Android tells an app in the background nothing about its battery, so it is asked. */
const POWER_CHECK_MS = 30_000;

/** Gathers the situation, and carries out what policy.ts makes of it. Nothing here may fail a recording. */
export function createSchedule(
  { device, lifecycle, system }: Store,
  queue: Queue,
  memory: ModelMemory,
) {
  const { background, notifier } = device;
  const events = mitt<{ change: undefined }>();
  const keepAlive = createKeepAlive(device, update);
  const needs = new Set<{ need: Need }>();
  const facts: Pick<Situation, "recording" | "power" | "memoryIsShort"> = {
    recording: "none",
    power: "battery",
    memoryIsShort: false,
  };
  let isInGrantedTime = false;
  let isClosed = false;
  let memoryTimer: ReturnType<typeof setTimeout> | undefined;
  let powerTimer: ReturnType<typeof setInterval> | undefined;

  const situation = (): Situation => ({
    ...facts,
    platform: background.platform,
    inFront: system.inForeground(),
    hasJobs: queue.hasWork(),
    needs: new Set([...needs].map(({ need }) => need)),
    hasTime:
      background.platform === "ios" ? isInGrantedTime : keepAlive.isHeld(),
  });
  const hasWork = ({ hasJobs, needs } = situation()) =>
    hasJobs || needs.has("download");

  /** Returns a function that passes a value on when it differs from the last, one call at a time. */
  function onChange<Value>(last: Value, apply: (value: Value) => unknown) {
    const lock = new Mutex();
    return (value: Value) => {
      if (value === last) return;
      last = value;
      lock.runExclusive(() => apply(value)).catch(logged("schedule"));
    };
  }
  const keepScreenOn = onChange<boolean>(false, background.keepScreenOn);
  const askForTime = onChange<boolean | null>(null, (wanted) =>
    background.askForTime(wanted!),
  );
  const showWait = onChange<Wait | null | undefined>(undefined, (wait) =>
    wait === "open" || wait === "openOrCharge"
      ? notifier.show({
          id: WAIT_NOTICE,
          title: i18n.t("recorder.notice.waiting"),
          body: i18n.t(`recorder.wait.${wait}`),
          quiet: true,
        })
      : notifier.cancel(WAIT_NOTICE),
  );
  const followPower = onChange<boolean>(false, (follows) => {
    clearInterval(powerTimer);
    if (!follows || isClosed) return;
    powerTimer = setInterval(checkPower, POWER_CHECK_MS);
    checkPower();
  });

  function checkPower() {
    background.power().then((power) => {
      facts.power = power;
      update();
    }, logged("power"));
  }

  function update() {
    if (isClosed) return;
    const now = situation();
    const plan = planFor(now);
    memory.allow(plan.allowsModels);
    if (!plan.keepsModels)
      memory.releaseLarge().catch(logged("release models"));
    queue.setPaused(plan.wait !== null);
    throttleThread(plan.throttles);
    keepAlive.follow(plan);
    keepScreenOn(plan.keepsScreenOn);
    if (now.platform !== "computer") {
      askForTime(plan.wantsTimeLater);
      // A service has a notice of its own.
      showWait(hasWork(now) && !now.hasTime ? plan.wait : null);
      followPower(hasWork(now));
    }
    events.emit("change");
  }

  /** Resolves when `holds` does, or `signal` aborts. */
  const until = (holds: () => boolean, signal: AbortSignal) =>
    new Promise<void>((resolve) => {
      function check() {
        if (!holds() && !signal.aborted) return;
        events.off("change", check);
        signal.removeEventListener("abort", check);
        resolve();
      }
      events.on("change", check);
      signal.addEventListener("abort", check);
      check();
    });

  /** Runs `work` while downloads may run. When they no longer may, it is aborted, and later run again. */
  async function runDownload(
    signal: AbortSignal,
    work: (signal: AbortSignal) => Promise<void>,
  ) {
    const mayRun = () => planFor(situation()).runsDownloads;
    for (;;) {
      await until(mayRun, signal);
      const attempt = new AbortController();
      const stopping = until(() => !mayRun() || attempt.signal.aborted, signal);
      void stopping.then(() => attempt.abort());
      try {
        return await work(attempt.signal);
      } catch (error) {
        if (signal.aborted || !attempt.signal.aborted) throw error;
      } finally {
        attempt.abort();
      }
    }
  }

  function onMemoryWarning() {
    logEvent("memory warning", { inFront: system.inForeground() });
    memory.releaseLarge().catch(logged("release models"));
    facts.memoryIsShort = true;
    clearTimeout(memoryTimer);
    memoryTimer = setTimeout(() => {
      facts.memoryIsShort = false;
      update();
    }, MEMORY_REST_MS);
  }

  // iOS may launch the app for this, and its work is known only once the queue has looked.
  background.onGrantedTime(async (expiry) => {
    await queue.started;
    const setGranted = (isGranted: boolean) => {
      isInGrantedTime = isGranted;
      update();
    };
    setGranted(!expiry.aborted);
    expiry.addEventListener("abort", () => setGranted(false));
    do {
      await until(() => !hasWork(), expiry);
      // The last job, or the download, may have made more.
      await queue.idle().catch(logged("granted time"));
    } while (hasWork() && !expiry.aborted);
    logEvent("granted time", { expired: expiry.aborted });
    if (!expiry.aborted) setGranted(false);
  });

  queue.events.on("work", update);
  lifecycle.onStart(update);
  lifecycle.onClose(background.onServiceLost(keepAlive.lose));
  lifecycle.onClose(
    system.listen((event) => {
      if (event === "memory-warning") onMemoryWarning();
      update();
      if (event === "foreground") keepAlive.retry();
      if (event === "background") keepAlive.renew();
    }),
  );
  lifecycle.onClose(() => {
    isClosed = true;
    clearTimeout(memoryTimer);
    clearInterval(powerTimer);
    throttleThread(false);
    keepScreenOn(false);
    return keepAlive.close();
  });

  return {
    setRecording(recording: Situation["recording"]) {
      facts.recording = recording;
      update();
    },
    /** Counts until the returned function is called. */
    need(need: Need) {
      const own = { need };
      needs.add(own);
      update();
      return () => void (needs.delete(own) && update());
    },
    /** For when the system has woken the app: asks to stay awake a little longer. */
    renewTime: keepAlive.renew,
    runDownload,
    /** What the work would wait for if the user left the app now. */
    waitOnLeaving: () => planFor({ ...situation(), inFront: false }).wait,
    /** Calls back after each change of the plan, until the returned function is called. */
    listen(listener: () => void) {
      events.on("change", listener);
      return () => events.off("change", listener);
    },
  };
}
