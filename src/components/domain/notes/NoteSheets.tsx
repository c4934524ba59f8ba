import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, TextSheet, Wrap } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { NoteKind } from "@/models";
import type { NoteItem } from "@/services/summaries/notes";
import { copyText } from "@/stores";

export function EditNoteSheet({
  note,
  onClose,
}: {
  note: NoteItem;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { notes } = useDiary();
  const [remove] = useAction(async () => {
    await notes.remove(note.id);
    onClose();
  });
  return (
    <TextSheet
      multiline
      title={t("notes.edit")}
      label={t(`notes.one.${note.kind}`)}
      initial={note.text}
      onSave={(text) => notes.edit(note.id, text)}
      onClose={onClose}
      whileUntouched={
        <>
          <Button
            kind="neutral"
            label={t("common.copy")}
            onPress={() => copyText(note.text)}
          />
          <Button kind="danger" label={t("notes.remove")} onPress={remove} />
        </>
      }
    />
  );
}

export function AddNoteSheet({
  recordId,
  kinds,
  onClose,
}: {
  recordId: string;
  kinds: NoteKind[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { notes } = useDiary();
  const [kind, setKind] = useState<NoteKind>("todo");
  return (
    <TextSheet
      multiline
      title={t("notes.add")}
      label={t("notes.field")}
      onSave={(text) => notes.add(recordId, kind, text)}
      onClose={onClose}
    >
      <Wrap>
        {kinds.map((option) => (
          <Chip
            key={option}
            label={t(`notes.one.${option}`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Wrap>
    </TextSheet>
  );
}
