import { useTranslation } from "react-i18next";

import { Button, Notice } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useSettings } from "@/hooks";
import { RECORD_ABILITIES } from "@/models";
import type { RecordView } from "@/services/library/timeline";
import { errorTextOf } from "@/localization";

import { NeedsDownload } from "../models/NeedsDownload";

import { FailureNotice, JobProgress } from "./TextStatus";

function EnglishForNow({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const [ask] = useAction(useDiary().translation.intoEnglishForNow);
  const { data: isPossible } = useDiaryQuery(
    ["english for now", recordId],
    [`record:${recordId}`, "models"],
    ({ translation }) => translation.canGiveEnglish(recordId),
  );
  return (
    isPossible && (
      <Button
        small
        kind="plain"
        label={t("translation.englishForNow")}
        onPress={() => ask(recordId)}
      />
    )
  );
}

/** Says why some foreign lines have no translation yet. */
export function TranslationStatus({
  view: { record, jobs, translationStates },
}: {
  view: RecordView;
}) {
  const { t } = useTranslation();
  const [retry] = useAction(useDiary().translation.retry);
  const { nativeLang } = useSettings();
  const job = jobs.find(({ kind }) => kind === "translate");

  if (job?.state === "failed")
    return <FailureNotice recordId={record.id} text={errorTextOf(job)} />;
  if (job?.state === "pending" && record.status === "ready")
    return <JobProgress label={t("record.state.translating")} job={job} />;
  if (
    job?.waitingFor === "model" ||
    translationStates.includes("needs_model") ||
    (nativeLang !== "en" &&
      translationStates.includes("rough") &&
      !RECORD_ABILITIES[record.type].isInterpreted)
  )
    return (
      <NeedsDownload
        job="translator"
        reason={t("record.translation.needsModel")}
      >
        {!!record.audioPath && <EnglishForNow recordId={record.id} />}
      </NeedsDownload>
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
