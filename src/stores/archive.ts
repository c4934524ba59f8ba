import { create } from "zustand";

import type { Diary } from "@/services";
import { i18n } from "@/localization";
import {
  describeDamaged,
  describeIncomplete,
  describeRestored,
} from "@/services/backup";
import { logFailure, messageOf } from "@/utils";

import { showFailure, showMessage } from "./messages";

type Kind = "exporting" | "restoring";

interface Outcome {
  done: string | null;
  wrong: string | null;
}

/** The export or restore under way, and how the last one ended. Both outlast their screen. */
export const useArchiveWork = create<{
  work: { kind: Kind; fraction: number } | null;
  outcome: Outcome | null;
}>(() => ({ work: null, outcome: null }));

export const dismissOutcome = () => useArchiveWork.setState({ outcome: null });

let watchers = 0;

/** Says that the screen in front shows the outcome, until the returned function is called. On any other, it comes as a message. */
export function watchArchiveWork() {
  watchers++;
  return () => void watchers--;
}

function showProgress(kind: Kind, exact: number) {
  const fraction = Math.floor(exact * 100) / 100;
  if (fraction !== useArchiveWork.getState().work?.fraction)
    useArchiveWork.setState({ work: { kind, fraction } });
}

/** `run` gives null when the user cancels. */
async function track(kind: Kind, run: () => Promise<Outcome | null>) {
  dismissOutcome();
  const outcome = await run().catch((error: unknown) => {
    logFailure(kind, error);
    return { done: null, wrong: messageOf(error) };
  });
  useArchiveWork.setState({ work: null, outcome });
  if (!outcome || watchers) return;
  if (outcome.wrong) showFailure(outcome.wrong);
  else if (outcome.done) showMessage(outcome.done);
}

export const exportDiary = ({ archive }: Diary) =>
  track("exporting", async () => {
    showProgress("exporting", 0);
    const saved = await archive.save((part) => showProgress("exporting", part));
    return (
      saved && {
        done: i18n.t("archive.exported", { count: saved.records }),
        wrong: describeIncomplete(saved.incomplete),
      }
    );
  });

export const restoreDiary = ({ archive, device }: Diary) =>
  track("restoring", () =>
    device.shareSheet.readPickedZip(async (file) => {
      showProgress("restoring", 0);
      const restored = await archive.restoreFrom(file, (part) =>
        showProgress("restoring", part),
      );
      return {
        done: describeRestored(restored),
        wrong: describeDamaged(restored.damaged),
      };
    }),
  );
