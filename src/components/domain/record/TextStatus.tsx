import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Mic from "lucide-react-native/icons/mic";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  Notice,
  ProgressBar,
  Skeleton,
  Text,
  Wrap,
} from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import {
  textStateOf,
  timeLeftMs,
  type RecordView,
} from "@/services/library/timeline";
import { useIsLive } from "@/stores/recorder";
import { space } from "@/theme";
import type { Job } from "@/services/database";
import { describeProblem, errorTextOf } from "@/localization";

import { NeedsDownload } from "../models/NeedsDownload";

export function FailureNotice({
  recordId,
  text,
}: {
  recordId: string;
  text: string | null;
}) {
  const { t } = useTranslation();
  const [retry, retrying] = useAction(useDiary().queue.retry);
  return (
    <Notice tone="danger" text={text ?? t("common.failed")}>
      <Button
        small
        label={t("common.retry")}
        busy={retrying}
        onPress={() => retry(recordId)}
      />
    </Notice>
  );
}

/** Says beforehand that the work will wait, since it waits only while nobody looks. */
function LeavingHint() {
  const { t } = useTranslation();
  const { schedule } = useDiary();
  const wait = useSyncExternalStore(schedule.listen, schedule.waitOnLeaving);
  if (wait !== "openOrCharge") return null;
  return (
    <Text variant="caption" tone="faint">
      {t("recorder.wait.ifYouLeave")} {t("recorder.wait.openOrCharge")}
    </Text>
  );
}

export function JobProgress({
  label,
  job,
  skeleton,
}: {
  label: string;
  job?: Job;
  skeleton?: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const left = job && timeLeftMs(job);
  return (
    <Card style={styles.progress}>
      <Wrap style={styles.apart}>
        <Text variant="action">{label}</Text>
        <Text variant="caption" tone="faint" tabular>
          {left
            ? t("record.timeLeft", { time: format.span(left) })
            : format.percent(job?.progress ?? 0)}
        </Text>
      </Wrap>
      <ProgressBar value={job?.progress ?? 0} label={label} />
      <LeavingHint />
      {skeleton && <Skeleton />}
    </Card>
  );
}

/** Says why the text is not all there yet, and what can be done about it. */
export function TextStatus({
  view: { record, jobs, segments },
}: {
  view: RecordView;
}) {
  const { t } = useTranslation();
  const isLive = useIsLive(record.id);
  const job =
    jobs.find(({ kind }) => kind === "read") ??
    jobs.find(({ kind }) => kind === "transcribe");
  const state = textStateOf(record, job, segments.length > 0);
  if (!state)
    return record.problem ? (
      <Notice text={describeProblem(record.problem)} />
    ) : null;
  if (state === "failed")
    return <FailureNotice recordId={record.id} text={errorTextOf(record)} />;
  const text = t(`record.state.${state}`);
  switch (state) {
    case "recording":
      return (
        <Notice tone="accent" icon={Mic} text={text}>
          {isLive && (
            <Button
              small
              label={t("record.openRecorder")}
              onPress={() => router.push("/recorder")}
            />
          )}
        </Notice>
      );
    case "needsSpeechModel":
      return <NeedsDownload job="speech" reason={text} />;
    case "needsPhotoModel":
      return <NeedsDownload job="photo" reason={text} />;
    case "queued":
      return <Notice icon={Clock} text={text} />;
    case "noSpeech":
      return <Notice icon={VolumeX} text={text} />;
    default:
      return (
        <JobProgress label={text} job={job} skeleton={segments.length === 0} />
      );
  }
}

const styles = StyleSheet.create({
  progress: { gap: space.md },
  apart: { justifyContent: "space-between" },
});
