import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { Dock, Loaded, Screen } from "@/components/shared";
import { Button, Group, Row, Section, Text } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import { useModelLibrary } from "@/hooks/useModelLibrary";
import {
  bytesLeft,
  notStarted,
  type LibraryStatus,
} from "@/services/ai/models";

import { JOBS } from "./descriptions";
import { ModelPanel } from "./ModelPanel";

function Jobs({ status }: { status: LibraryStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  const usedBytes = status.models.reduce(
    (sum, { storedBytes }) => sum + storedBytes,
    0,
  );
  return (
    <>
      <Text variant="detail" tone="soft">
        {t("models.intro")}
      </Text>
      <Group>
        <Row title={t("models.storageUsed")} value={format.size(usedBytes)} />
      </Group>
      {JOBS.map((job) => (
        <Section key={job} label={t(`models.job.${job}`)}>
          {status.models
            .filter((model) => model.job === job && !model.isSpare)
            .map((model) => (
              <ModelPanel key={model.id} model={model} />
            ))}
        </Section>
      ))}
    </>
  );
}

export function ModelsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { models } = useDiary();
  const library = useModelLibrary();
  const [downloadAll] = useAction(() => models.download());
  const missing = library.data ? notStarted(library.data) : [];
  const dock = missing.length > 1 && (
    <Dock>
      <Button
        icon={Download}
        label={t("models.downloadSuggested", {
          size: format.size(bytesLeft(missing)),
        })}
        onPress={downloadAll}
      />
    </Dock>
  );
  return (
    <Screen title={t("models.title")} dock={dock}>
      <Loaded query={library}>{(status) => <Jobs status={status} />}</Loaded>
    </Screen>
  );
}
