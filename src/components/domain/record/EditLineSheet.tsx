import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { Group, Row, TextSheet } from "@/components/ui";
import { useDiary } from "@/hooks";
import { askToConfirm } from "@/stores";
import type { Segment } from "@/services/database";

interface Props {
  line: Segment;
  onSpeaker: () => void;
  onClose: () => void;
}

export function EditLineSheet({ line, onSpeaker, onClose }: Props) {
  const { t } = useTranslation();
  const { transcripts } = useDiary();

  async function save(text: string) {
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
      title={t("record.line.edit")}
      label={t("record.text")}
      initial={line.text}
      onSave={save}
      onClose={onClose}
      whileUntouched={
        line.speakerId && (
          <Group>
            <Row
              icon={UserRound}
              title={t("record.line.changeSpeaker")}
              onPress={onSpeaker}
            />
          </Group>
        )
      }
    />
  );
}
