import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, CheckRow, Group, Section, Sheet, Text } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import type { Correction } from "@/services/database";

const MOST_SHOWN = 30;

interface Props {
  correction: Correction;
  onClose: () => void;
}

/** Offers to remember a corrected name, and shows the earlier lines that it would change. */
export function CorrectionSheet({ correction, onClose }: Props) {
  const { t } = useTranslation();
  const { transcripts } = useDiary();
  const { heard, meant } = correction;
  const [spared, setSpared] = useState<string[]>([]);
  const [withOlder, setWithOlder] = useState(false);
  const { data: preview } = useDiaryQuery(
    ["correction", heard, meant],
    ["records"],
    async ({ records }) => {
      const changes = await transcripts.previewCorrection(correction);
      const shown = await Promise.all(
        changes.slice(0, MOST_SHOWN).map(async ({ line, corrected }) => ({
          id: line.id,
          corrected,
          title: (await records.get(line.recordId))?.title,
        })),
      );
      const older = changes.slice(MOST_SHOWN).map(({ line }) => line.id);
      return { shown, older };
    },
  );
  const { shown = [], older = [] } = preview ?? {};

  const [remember, saving] = useAction(async () => {
    await transcripts.rememberCorrection(correction, [
      ...shown.map(({ id }) => id).filter((id) => !spared.includes(id)),
      ...(withOlder ? older : []),
    ]);
    onClose();
  });

  return (
    <Sheet
      title={t("record.line.rememberTitle", { meant })}
      onClose={onClose}
      footer={
        <Button
          label={t("record.line.remember")}
          busy={saving}
          disabled={!preview}
          onPress={() => remember()}
        />
      }
    >
      <Text variant="detail" tone="soft" center>
        {t("record.line.rememberMessage", { heard })}
      </Text>
      {shown.length > 0 && (
        <Section label={t("speech.earlierLines")}>
          <Group>
            {shown.map(({ id, corrected, title }) => (
              <CheckRow
                key={id}
                title={corrected}
                subtitle={title}
                checked={!spared.includes(id)}
                onChange={(checked) =>
                  setSpared(
                    checked
                      ? spared.filter((one) => one !== id)
                      : [...spared, id],
                  )
                }
              />
            ))}
            {older.length > 0 && (
              <CheckRow
                title={t("speech.olderLines", { number: older.length })}
                checked={withOlder}
                onChange={setWithOlder}
              />
            )}
          </Group>
        </Section>
      )}
    </Sheet>
  );
}
