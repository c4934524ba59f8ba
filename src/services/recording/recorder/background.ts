import { Mutex } from "async-mutex";

import { describeProblem, i18n, type Problem } from "@/localization";
import type { BackgroundActivity } from "@/native";
import type { Core } from "@/services/pipeline";
import { logged } from "@/utils";

import type { RecorderPhase, RecorderState } from "./states";

const INTERRUPTED_NOTICE = "recording-interrupted";

type Doing = "recording" | "paused" | "working";

const activityOf = (doing: Doing): BackgroundActivity => ({
  kind: doing === "working" ? "working" : "recording",
  title: i18n.t(`recorder.notice.${doing}`),
  body: i18n.t("recorder.notice.onThisPhone"),
});

/** What has to happen while the app is out of sight: stay alive, free memory, and say when the recording needs a look. */
export function createKeepAlive({
  device: { background, notifier },
  lifecycle,
  memory,
  queue,
  system,
}: Core) {
  const lock = new Mutex();
  let phase: RecorderPhase = "idle";
  let queueIsBusy = false;
  let saves = 0;
  let announced: Doing | null = null;
  let noticeIsShown = false;

  function doing(): Doing | null {
    if (phase === "starting" || phase === "recording") return "recording";
    if (phase === "stopping") return announced;
    if (phase !== "idle") return "paused";
    return (queueIsBusy || saves) && !system.inForeground() ? "working" : null;
  }

  async function announce() {
    const now = doing();
    if (now === announced) return;
    announced = now;
    await background.announce(now && activityOf(now));
  }

  async function notifyOfInterruption() {
    const isCut = phase === "interrupted" || phase === "stalled";
    if ((isCut && !system.inForeground()) === noticeIsShown) return;
    noticeIsShown = !noticeIsShown;
    if (!noticeIsShown) return notifier.cancel(INTERRUPTED_NOTICE);
    await notifier.show({
      id: INTERRUPTED_NOTICE,
      title: i18n.t("recorder.notice.paused"),
      body: i18n.t("recorder.notice.openToResume"),
    });
  }

  // None of this may fail a recording.
  function update() {
    memory
      .setPaused(phase !== "idle" && !system.inForeground())
      .catch(logged("background setPaused"));
    void lock.runExclusive(() =>
      Promise.allSettled([announce(), notifyOfInterruption()]),
    );
  }

  queue.events.on("busy", (busy) => {
    queueIsBusy = busy;
    update();
  });
  lifecycle.onClose(system.listen(update));
  lifecycle.onStart(() =>
    background.onGrantedTime(async () => {
      await queue.run();
      await queue.idle();
    }),
  );

  return {
    follow(next: RecorderState) {
      phase = next.source === "fed" ? "idle" : next.phase;
      update();
    },
    /** Keeps the app alive until `saving` settles. */
    async during(saving: Promise<unknown>) {
      saves++;
      await Promise.allSettled([saving]);
      saves--;
      update();
    },
    notifyOfStop(problem: Problem) {
      if (system.inForeground()) return;
      notifier
        .show({
          id: "recording-stopped",
          title: i18n.t("recorder.full.title"),
          body: describeProblem(problem),
        })
        .catch(logged("notify of stop"));
    },
  };
}
