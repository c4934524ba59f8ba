import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { RecordView } from "@/services/library/timeline";
import { errorTextOf } from "@/localization";

import { NeedsDownload } from "../models/NeedsDownload";

import { FailureNotice, JobProgress } from "./TextStatus";

/** Says why some foreign lines have no translation yet. */
export function TranslationStatus({
  view: { record, jobs, translationStates },
}: {
  view: RecordView;
}) {
  const { t } = useTranslation();
  const [retry] = useAction(useDiary().translation.retry);
  const job = jobs.find(({ kind }) => kind === "translate");

  if (job?.state === "failed")
    return <FailureNotice recordId={record.id} text={errorTextOf(job)} />;
  if (job?.state === "pending" && record.status === "ready")
    return <JobProgress label={t("record.state.translating")} job={job} />;
  if (job?.waitingFor === "model" || translationStates.includes("needs_model"))
    return (
      <NeedsDownload
        job="translator"
        reason={t("record.translation.needsModel")}
      />
    );
  if (!translationStates.includes("failed")) return null;
  return (
    <Notice text={t("record.translation.someFailed")}>
      <Button
        small
        kind="secondary"
        label={t("record.translation.retry")}
        onPress={() => retry(record.id)}
      />
    </Notice>
  );
}
