import { Mutex } from "async-mutex";

import { describeProblem, i18n, type Problem } from "@/localization";
import type { Core } from "@/services/pipeline";
import { logged } from "@/utils";

import type { RecorderPhase } from "./states";

const INTERRUPTED_NOTICE = "recording-interrupted";

/** Says when a recording that is out of sight needs a look. None of this may fail it. */
export function createNotices({
  device: { notifier },
  lifecycle,
  system,
}: Core) {
  const lock = new Mutex();
  let isCut = false;
  let isShown = false;

  async function showOrCancel() {
    if ((isCut && !system.inForeground()) === isShown) return;
    isShown = !isShown;
    if (!isShown) return notifier.cancel(INTERRUPTED_NOTICE);
    await notifier.show({
      id: INTERRUPTED_NOTICE,
      title: i18n.t("recorder.notice.paused"),
      body: i18n.t("recorder.notice.openToResume"),
    });
  }

  const update = () =>
    void lock.runExclusive(showOrCancel).catch(logged("notify of a pause"));
  lifecycle.onClose(system.listen(update));

  return {
    follow(phase: RecorderPhase) {
      isCut = phase === "interrupted" || phase === "stalled";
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
        .catch(logged("notify of a stop"));
    },
  };
}
