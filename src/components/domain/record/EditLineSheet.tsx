import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text, TextSheet } from "@/components/ui";
import { UNCLEAR_TEXT } from "@/constants";
import { useDiary } from "@/hooks";
import { i18n } from "@/localization";
import type { Correction, DiaryRecord, Segment } from "@/services/database";
import { removeLine } from "@/services/library/edits/edits";

import { CorrectionSheet } from "../speakers/CorrectionSheet";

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
  const found = useRef<Correction | null>(null);
  const [offered, setOffered] = useState<Correction | null>(null);

  async function save(text: string) {
    if (!text) return removeLine(diary, line);
    if (text === line.text) return;
    found.current = await transcripts.editLine(line.id, text);
  }

  if (offered)
    return <CorrectionSheet correction={offered} onClose={onClose} />;

  return (
    <TextSheet
      multiline
      allowEmpty
      title={t("record.line.edit")}
      label={t("record.text")}
      initial={line.text === UNCLEAR_TEXT ? "" : line.text}
      onSave={save}
      onClose={() => (found.current ? setOffered(found.current) : onClose())}
    >
      <Text variant="footnote" tone="faint">
        {t("record.line.emptyDeletes")} {whereWordsStay(record)}
      </Text>
    </TextSheet>
  );
}
