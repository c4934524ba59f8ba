import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";

import { askToConfirm } from "@/stores/messages";
import { messageOf } from "@/utils";

import { Button } from "../Button";
import { Field } from "../Field";
import { overlaysSettled } from "../overlay/Overlay";

import { Sheet } from "./Sheet";

// Android opens no keyboard for a field that is focused before its dialog is.
const FOCUSES_LATE = Platform.OS === "android";
const DIALOG_FOCUS_MS = 250;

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

  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (!FOCUSES_LATE) return;
    const timer = setTimeout(() => field.current?.focus(), DIALOG_FOCUS_MS);
    return () => clearTimeout(timer);
  }, []);

  // On iOS, a sheet that closes together with the dialog over it stays on the screen.
  async function close() {
    await overlaysSettled();
    onClose();
  }

  async function save() {
    if (saving || !canSave) return;
    setSaving(true);
    try {
      await onSave(text.trim());
      await close();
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
      await close();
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
        ref={field}
        autoFocus={!FOCUSES_LATE}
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
