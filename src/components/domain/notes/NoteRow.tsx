import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox, IconButton } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { SourcedNote } from "@/services/summaries/notes";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { SourcedLine } from "./SourcedLine";

interface Props {
  note: SourcedNote;
  onPress: () => void;
  onEdit: () => void;
}

export function NoteRow({ note, onPress, onEdit }: Props) {
  const { t } = useTranslation();
  const [setDone] = useAction(useDiary().notes.setDone);
  const { id, kind, text, done, speaker, startMs } = note;
  return (
    <View style={[styles.row, kind !== "todo" && styles.plain]}>
      {kind === "todo" && (
        <Checkbox
          label={text}
          checked={done}
          onChange={(checked) => setDone(id, checked)}
        />
      )}
      <SourcedLine
        text={text}
        details={[speaker, startMs !== null && formatDuration(startMs)]}
        struck={done}
        onPress={onPress}
      />
      <IconButton
        icon={Pencil}
        size={16}
        tone="faint"
        label={t("notes.editLine", { text })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingHorizontal: space.xs,
  },
  plain: { paddingLeft: space.lg },
});
