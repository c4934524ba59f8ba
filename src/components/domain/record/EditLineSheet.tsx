import { useTranslation } from "react-i18next";

import { Text, TextSheet } from "@/components/ui";
import { useDiary } from "@/hooks";
import { i18n } from "@/localization";
import type { DiaryRecord, Segment } from "@/services/database";
import { removeLine } from "@/services/library/edits/edits";
import { askToConfirm } from "@/stores";

/** Whoever takes private words out of the text must know that the original still has them. */
export function whereWordsStay({ audioPath, sourcePath }: DiaryRecord) {
  if (audioPath) return i18n.t("record.line.staysInAudio");
  return sourcePath ? i18n.t("record.line.staysInFile") : undefined;
}

interface Props {
  line: Segment;
  record: DiaryRecord;
  onClose: () => void;
}

export function EditLineSheet({ line, record, onClose }: Props) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { transcripts } = diary;

  async function save(text: string) {
    if (!text) return removeLine(diary, line);
    if (text === line.text) return;
    const correction = await transcripts.editLine(line.id, text);
    if (!correction) return;
    const agreed = await askToConfirm({
      title: t("record.line.rememberTitle", { meant: correction.meant }),
      message: t("record.line.rememberMessage", { heard: correction.heard }),
      action: t("record.line.remember"),
      decline: t("common.notNow"),
    });
    if (agreed) await transcripts.rememberCorrection(correction);
  }

  return (
    <TextSheet
      multiline
      allowEmpty
      title={t("record.line.edit")}
      label={t("record.text")}
      initial={line.text}
      onSave={save}
      onClose={onClose}
    >
      <Text variant="footnote" tone="faint">
        {t("record.line.emptyDeletes")} {whereWordsStay(record)}
      </Text>
    </TextSheet>
  );
}
