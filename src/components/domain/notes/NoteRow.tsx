import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox, IconButton } from "@/components/ui";
import { useAction, useDiary, useFormat } from "@/hooks";
import { KIND_FACTS, type SourcedNote } from "@/services/summaries/notes";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { SourcedLine } from "./SourcedLine";

interface Props {
  note: SourcedNote;
  /** Said after its source, such as its record's name. */
  remark?: string | false;
  onPress: () => void;
  onEdit: () => void;
}

export function NoteRow({ note, remark, onPress, onEdit }: Props) {
  const { t } = useTranslation();
  const [setDone] = useAction(useDiary().notes.setDone);
  const format = useFormat();
  const { id, kind, text, done, speaker, startMs, owner, dueDay, origin } =
    note;
  const { isTask } = KIND_FACTS[kind];
  return (
    <View style={[styles.row, !isTask && styles.plain]}>
      {isTask && (
        <Checkbox
          label={text}
          checked={done}
          onChange={(checked) => setDone(id, checked)}
        />
      )}
      <SourcedLine
        text={text}
        lead={[owner, dueDay && t("notes.due", { day: format.day(dueDay) })]}
        details={[
          origin === "chosen" && speaker !== owner && speaker,
          startMs !== null && formatDuration(startMs),
          note.isRough && t("record.translation.rough"),
          remark,
        ]}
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
