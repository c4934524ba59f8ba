import { useTranslation } from "react-i18next";

import { askToConfirm, showMessage } from "@/stores";
import type { DiaryRecord } from "@/services/database";

import { useAction } from "./useAction";
import { useDiary } from "./useDiary";

/** Asks, then deletes. `onAgreed` runs before the record goes. */
export function useDeleteRecord(onAgreed?: () => unknown) {
  const { t } = useTranslation();
  const diary = useDiary();
  const [remove] = useAction(
    async ({ id, title }: Pick<DiaryRecord, "id" | "title">) => {
      const question = {
        title: t("record.delete.title", { title }),
        message: t("record.delete.message"),
        action: t("common.delete"),
      };
      if (!(await askToConfirm(question))) return;
      await onAgreed?.();
      await diary.deletion.deleteRecord(id);
      showMessage(t("record.delete.done"));
    },
  );
  return remove;
}
