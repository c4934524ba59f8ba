import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { askToConfirm } from "@/stores/messages/messages";
import { messageOf } from "@/utils";

import { Button } from "../button/Button";
import { Field } from "../field/Field";

import { Sheet } from "./Sheet";

interface Props {
  title: string;
  label: string;
  initial?: string;
  multiline?: boolean;
  allowEmpty?: boolean;
  /** The sheet closes when this ends. If it throws, the error shows under the field and the text stays. */
  onSave: (text: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
  /** A way out of the sheet, offered only until there is typed text to lose. */
  whileUntouched?: ReactNode;
}

/** Asks for one piece of text, such as a name. */
export function TextSheet({
  title,
  label,
  initial = "",
  multiline,
  allowEmpty,
  onSave,
  onClose,
  children,
  whileUntouched,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [saving, setSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const canSave = allowEmpty || text.trim() !== "";

  const untouched = text.trim() === initial.trim() || text.trim() === "";

  async function save() {
    if (saving || !canSave) return;
    setSaving(true);
    try {
      await onSave(text.trim());
      onClose();
    } catch (failure) {
      setError(messageOf(failure));
      setSaving(false);
    }
  }

  async function leave() {
    if (
      untouched ||
      (await askToConfirm({
        title: t("common.discardTitle"),
        action: t("common.discard"),
      }))
    )
      onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={
        <Button
          label={t("common.save")}
          onPress={save}
          busy={saving}
          disabled={!canSave}
        />
      }
    >
      <Field
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        {...(multiline
          ? { multiline, style: { minHeight: 132 } }
          : {
              selectTextOnFocus: true,
              returnKeyType: "done",
              onSubmitEditing: save,
            })}
      />
      {children}
      {untouched && whileUntouched}
    </Sheet>
  );
}
