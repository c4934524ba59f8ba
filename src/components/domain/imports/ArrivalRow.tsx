import { router } from "expo-router";
import File from "lucide-react-native/icons/file";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { RECORD_ICONS } from "@/components/shared";
import { Row, Spinner } from "@/components/ui";
import { useDiaryQuery, useFormat } from "@/hooks";
import type { Diary } from "@/services";
import type { Arrival } from "@/services/imports";
import { textStateOf } from "@/services/library/timeline";
import { describeProblem, errorTextOf } from "@/localization";

async function load({ records, queue }: Diary, id: string) {
  const [record, jobs] = await Promise.all([records.get(id), queue.jobsOf(id)]);
  const job = jobs.find(({ kind }) => kind === "read" || kind === "transcribe");
  return record && { record, job };
}

/** What became of one picked or shared item. */
export function ArrivalRow({ arrival }: { arrival: Arrival }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recordId = "", isRepeat, isUpdate, problem } = arrival;
  const { data } = useDiaryQuery(
    ["arrival", recordId],
    [`record:${recordId}`],
    (diary) => load(diary, recordId),
    {
      enabled: !!recordId,
    },
  );
  const name = arrival.name ?? t("imports.textLabel");

  if (problem)
    return (
      <Row
        icon={TriangleAlert}
        tone="danger"
        title={name}
        subtitle={describeProblem(problem)}
      />
    );
  if (data === null)
    return <Row icon={File} title={name} subtitle={t("diary.noSuchRecord")} />;
  if (!data)
    return (
      <Row
        icon={File}
        title={name}
        subtitle={t("imports.copying")}
        mark={<Spinner />}
      />
    );

  const { record, job } = data;
  const title = record.titleIsDefault ? name : record.title;
  const open = () => router.push(`/record/${record.id}`);
  const state = textStateOf(record, job, true);
  if (state === "failed")
    return (
      <Row
        icon={TriangleAlert}
        tone="danger"
        title={title}
        subtitle={errorTextOf(record) ?? t("common.failed")}
        onPress={open}
      />
    );

  // An import is filed under the day it was made, which the user would otherwise have to guess.
  const status = state
    ? t(`record.state.${state}`)
    : t(
        isRepeat
          ? "imports.repeat"
          : isUpdate
            ? "imports.updated"
            : "imports.ready",
      );
  return (
    <Row
      icon={RECORD_ICONS[record.type]}
      title={title}
      subtitle={[
        state && isRepeat && t("imports.repeat"),
        status,
        !isUpdate && format.day(record.dayKey),
        !state && errorTextOf(record),
      ]
        .filter(Boolean)
        .join(" · ")}
      mark={job?.state === "pending" ? <Spinner /> : undefined}
      onPress={open}
    />
  );
}
