import { useTranslation } from "react-i18next";

import { useAction, useDiary } from "@/hooks";
import type { DiaryRecord } from "@/services/database";

import { DayPicker } from "../timeline/DayPicker";

interface Props {
  record: DiaryRecord;
  onClose: () => void;
}

/** For a file that did not say when it was made, or said it wrongly. */
export function ChangeDaySheet({ record, onClose }: Props) {
  const { t } = useTranslation();
  const { imports } = useDiary();
  const [change] = useAction((day: string) =>
    imports.changeDay(record.id, day),
  );
  return (
    <DayPicker
      title={t("imports.changeDay")}
      day={record.dayKey}
      onChoose={change}
      onClose={onClose}
    />
  );
}
