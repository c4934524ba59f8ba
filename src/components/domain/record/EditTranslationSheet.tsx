import { useTranslation } from "react-i18next";

import { Text, TextSheet } from "@/components/ui";
import { useDiary } from "@/hooks";
import type { Segment } from "@/services/database";

export function EditTranslationSheet({
  line,
  onClose,
}: {
  line: Segment;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { translation } = useDiary();
  return (
    <TextSheet
      multiline
      allowEmpty
      title={t("translation.edit")}
      label={t("record.translation.toggle")}
      initial={line.translatedText ?? ""}
      onSave={(text) => translation.correct(line.id, text)}
      onClose={onClose}
    >
      <Text tone="soft" accessibilityLanguage={line.lang}>
        {line.text}
      </Text>
      <Text variant="caption" tone="faint">
        {t("translation.editHint")}
      </Text>
    </TextSheet>
  );
}
