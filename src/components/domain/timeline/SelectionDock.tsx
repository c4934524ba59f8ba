import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Dock, DockButton } from "@/components/shared";
import { useAction, useDiary } from "@/hooks";
import { useDeleteRecords } from "@/hooks/useDeleteRecords";
import { shareSeveral } from "@/services/library/sharing/share-several";
import type { TimelineEntry } from "@/services/library/timeline";

interface Props {
  selected: TimelineEntry[];
  onDone: () => void;
}

export function SelectionDock({ selected, onDone }: Props) {
  const { t } = useTranslation();
  const diary = useDiary();
  const remove = useDeleteRecords(onDone);
  const [share, sharing] = useAction(() =>
    shareSeveral(
      diary,
      selected.map(({ id }) => id),
    ),
  );
  const isEmpty = selected.length === 0;
  return (
    <Dock style={styles.row}>
      <DockButton
        label={t("common.share")}
        icon={Share}
        disabled={isEmpty || sharing}
        onPress={share}
      />
      <DockButton
        danger
        label={t("common.delete")}
        icon={Trash}
        disabled={isEmpty}
        onPress={() => remove(selected)}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: 56 },
});
