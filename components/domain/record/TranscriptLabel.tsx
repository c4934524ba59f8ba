import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";

import { Button, Chip, Notice, Section } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { RecordView } from "@/services/timeline";

import { NeedsDownload } from "../models/NeedsDownload";

import { FailureNotice, JobProgress } from "./TextStatus";

interface Props {
  view: RecordView;
  translated: boolean;
  onToggle: (translated: boolean) => void;
}

/** The heading over the lines, with the translation's toggle and its state. */
export function TranscriptLabel({
  view: { record, jobs, translationStates },
  translated,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const [retry] = useAction(useDiary().translation.retry);
  const hasForeignLines = translationStates.length > 0;
  const job = jobs.find(({ kind }) => kind === "translate");

  function status() {
    if (job?.state === "failed")
      return <FailureNotice recordId={record.id} text={job.errorText} />;
    if (job?.state === "pending" && record.status === "ready")
      return <JobProgress label={t("record.state.translating")} job={job} />;
    if (
      job?.waitingFor === "model" ||
      translationStates.includes("needs_model")
    )
      return (
        <NeedsDownload
          job="translator"
          reason={t("record.translation.needsModel")}
        />
      );
    if (translationStates.includes("failed"))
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

  return (
    <Section
      label={t(
        record.durationMs === null ? "record.text" : "record.transcript",
      )}
      action={
        hasForeignLines && (
          <Chip
            icon={Languages}
            label={t("record.translation.toggle")}
            selected={translated}
            onPress={() => onToggle(!translated)}
          />
        )
      }
    >
      {hasForeignLines && translated && status()}
    </Section>
  );
}
