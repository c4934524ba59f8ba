import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import {
  Card,
  Group,
  Icon,
  Notice,
  ProgressBar,
  Row,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks";
import {
  bytesLeft,
  type LibraryStatus,
  type ModelStatus,
} from "@/services/ai/models";

import { descriptionOf, JOBS } from "../models/descriptions";
import { useStageText } from "../models/DownloadControls";

function Progress({ plan }: { plan: ModelStatus[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = plan.reduce((sum, { downloadBytes }) => sum + downloadBytes, 0);
  const done = total - bytesLeft(plan);
  const waits = plan.some(({ stage }) => stage === "waitingForWifi");
  return (
    <Card>
      <Text variant="label" tabular>
        {t(`models.stage.${waits ? "waitingForWifi" : "downloading"}`, {
          percent: format.percent(done / total),
          done: format.size(done),
          total: format.size(total),
        })}
      </Text>
      <ProgressBar value={done / total} label={t("common.download")} />
      <Text variant="caption" tone="soft">
        {t("onboarding.models.goesOn")}
      </Text>
    </Card>
  );
}

/** The models that this device should have, a row for each job. */
export function DownloadPlan({ status }: { status: LibraryStatus }) {
  const { t } = useTranslation();
  const stageText = useStageText();
  const plan = JOBS.flatMap((job) =>
    status.models.filter(
      (model) =>
        model.job === job &&
        (model.inUse || status.suggested.includes(model.id)),
    ),
  );
  const replaced = status.models.filter(({ replacedBy }) => replacedBy);
  const failed = status.models.filter(
    ({ state, replacedBy }) => state === "error" && !replacedBy,
  );
  return (
    <>
      {plan.some(({ state }) => state === "downloading") && (
        <Progress plan={plan} />
      )}
      {[...new Set(failed.map(({ errorText }) => errorText!))].map((text) => (
        <Notice key={text} tone="danger" text={text} />
      ))}
      <Group>
        {plan.map((model) => (
          <Row
            key={model.id}
            title={t(`models.job.${model.job}`)}
            subtitle={`${t(descriptionOf(model.id))}\n${model.title} · ${model.state === "error" ? t("onboarding.models.failed") : stageText(model)}`}
            mark={model.state === "ready" && <Icon glyph={Check} tone="good" />}
          />
        ))}
      </Group>
      {replaced.map((model) => (
        <Notice key={model.id} text={`${model.title}: ${stageText(model)}`} />
      ))}
    </>
  );
}
