import { useTranslation } from "react-i18next";

import type { DiaryRecord } from "@/services/database";
import { askToConfirm, showMessage } from "@/stores";

import { useAction } from "./useAction";
import { useDiary } from "./useDiary";

/** Asks, then deletes. `onAgreed` runs before the records go. */
export function useDeleteRecords(onAgreed?: () => unknown) {
  const { t } = useTranslation();
  const { deletion } = useDiary();
  const [remove] = useAction(
    async (records: Pick<DiaryRecord, "id" | "title">[]) => {
      const isOne = records.length === 1;
      const agreed = await askToConfirm({
        title: isOne
          ? t("record.delete.title", { title: records[0].title })
          : t("record.delete.several", { number: records.length }),
        message: t("record.delete.message"),
        action: t("common.delete"),
        destroys: true,
      });
      if (!agreed) return;
      await onAgreed?.();
      await deletion.deleteRecords(records.map(({ id }) => id));
      showMessage(
        t(isOne ? "record.delete.done" : "record.delete.severalDone"),
      );
    },
  );
  return remove;
}
