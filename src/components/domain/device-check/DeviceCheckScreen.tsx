import Constants from "expo-constants";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dock, Screen } from "@/components/shared";
import { Button, Group, Row, Section, Text } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import { describeProblem } from "@/localization";
import {
  checkDevice,
  deviceReport,
  shareDeviceReport,
  type CheckedPart,
} from "@/services/extras/device-check";
import { copyText } from "@/stores";

function PartRow({
  checked: { part, model, outcome },
  isRunning,
}: {
  checked: CheckedPart;
  isRunning: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const title =
    part === "microphone" || part === "audioFiles"
      ? t(`check.part.${part}`)
      : t(`models.job.${part}`);
  const row = { title, testID: "checked-part" };
  const withModel = (text: string) => (model ? `${model}\n${text}` : text);
  if (!outcome)
    return (
      <Row
        {...row}
        icon={CircleDashed}
        subtitle={model}
        value={isRunning ? t("models.stage.checking") : undefined}
      />
    );
  if ("problem" in outcome)
    return (
      <Row
        {...row}
        icon={CircleX}
        tone="danger"
        value={t("check.failed")}
        subtitle={withModel(describeProblem(outcome.problem))}
      />
    );
  const { value, unit } = outcome.speed;
  const figures = [
    t(`check.speed.${unit}`, {
      value: format.number(value < 10 ? value : Math.round(value)),
    }),
    t("check.memory", { size: format.size(outcome.memoryBytes) }),
  ];
  return (
    <Row
      {...row}
      icon={CircleCheck}
      value={t("check.passed")}
      subtitle={withModel(figures.join("\n"))}
    />
  );
}

export function DeviceCheckScreen() {
  const { t } = useTranslation();
  const diary = useDiary();
  const [parts, setParts] = useState<CheckedPart[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const [start, isChecking] = useAction(() => {
    running.current = new AbortController();
    return checkDevice(diary, setParts, running.current.signal);
  });
  const report = () =>
    deviceReport(diary, parts, Constants.expoConfig?.version ?? "");
  const [share] = useAction(async () =>
    shareDeviceReport(diary, await report()),
  );
  const [copy] = useAction(async () => copyText(await report()));
  const next = isChecking ? parts.findIndex(({ outcome }) => !outcome) : -1;

  return (
    <Screen
      title={t("check.title")}
      dock={
        <Dock>
          <Button
            label={t(
              parts.length && !isChecking ? "check.again" : "check.start",
            )}
            busy={isChecking}
            onPress={start}
          />
        </Dock>
      }
    >
      <Text variant="detail" tone="soft">
        {t("check.about")}
      </Text>
      {parts.length > 0 && (
        <Group>
          {parts.map((checked, index) => (
            <PartRow key={index} checked={checked} isRunning={index === next} />
          ))}
        </Group>
      )}
      <Section footnote={t("check.reportHolds")}>
        <Group>
          <Row title={t("check.share")} disabled={isChecking} onPress={share} />
          <Row
            title={t("check.copy")}
            disabled={isChecking}
            mark={null}
            onPress={copy}
          />
        </Group>
      </Section>
    </Screen>
  );
}
