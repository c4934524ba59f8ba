import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import type { TranslationState } from "@/models";

const REMARKS = {
  checked: null,
  needs_model: null,
  rough: "record.translation.rough",
  failed: "record.translation.failed",
  corrected: "translation.corrected",
} as const satisfies Record<TranslationState, string | null>;

/** What a reader must know about a line's translation, wherever it is shown: that it is rough, missing or their own. */
export function TranslationRemark({
  state,
}: {
  state: TranslationState | null;
}) {
  const { t } = useTranslation();
  const remark = state && REMARKS[state];
  return (
    remark && (
      <Text variant="caption" tone="faint">
        {t(remark)}
      </Text>
    )
  );
}
