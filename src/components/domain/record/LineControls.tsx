import Copy from "lucide-react-native/icons/copy";
import Languages from "lucide-react-native/icons/languages";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button, Menu } from "@/components/ui";
import { useAction, useDiary, useSettings } from "@/hooks";
import type { DiaryRecord, Segment } from "@/services/database";
import { removeLine } from "@/services/library/edits/edits";
import { askToConfirm, copyText } from "@/stores";
import { isForeign } from "@/utils";

import { SpeakerSheet } from "../speakers/SpeakerSheet";

import { EditLineSheet, whereWordsStay } from "./EditLineSheet";
import { EditTranslationSheet } from "./EditTranslationSheet";

interface Props {
  line: Segment;
  record: DiaryRecord;
  /** Called before a sheet opens. */
  onPause: () => unknown;
  onClose: () => void;
}

/** What can be done with the chosen line. */
export function LineControls({ line, record, onPause, onClose }: Props) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { nativeLang } = useSettings();
  const [sheet, setSheet] = useState<"edit" | "translation" | "speaker" | null>(
    null,
  );
  const closeSheet = () => setSheet(null);
  const { speakerId, translatedText } = line;

  function open(name: typeof sheet) {
    onPause();
    setSheet(name);
  }

  const [remove] = useAction(async () => {
    const agreed = await askToConfirm({
      title: t("record.line.deleteTitle"),
      message: whereWordsStay(record),
      action: t("common.delete"),
      destroys: true,
    });
    if (agreed) await removeLine(diary, line);
  });

  return (
    <>
      <ActionBar onClose={onClose}>
        <Button
          small
          kind="plain"
          icon={Pencil}
          label={t("common.edit")}
          onPress={() => open("edit")}
        />
        <Button
          small
          kind="plain"
          icon={Copy}
          label={t("common.copy")}
          onPress={() => copyText(line.text)}
        />
        <Menu
          quiet
          label={t("record.line.more")}
          items={[
            !!translatedText && {
              label: t("record.line.copyTranslation"),
              icon: Copy,
              onPress: () => copyText(translatedText),
            },
            (!!line.translatedLang || isForeign(line.lang, nativeLang)) && {
              label: t("translation.edit"),
              icon: Languages,
              onPress: () => open("translation"),
            },
            !!speakerId && {
              label: t("record.line.changeSpeaker"),
              icon: UserRound,
              onPress: () => open("speaker"),
            },
            {
              label: t("record.line.delete"),
              icon: Trash,
              tone: "danger",
              onPress: remove,
            },
          ]}
        />
      </ActionBar>
      {sheet === "edit" && (
        <EditLineSheet line={line} record={record} onClose={closeSheet} />
      )}
      {sheet === "translation" && (
        <EditTranslationSheet line={line} onClose={closeSheet} />
      )}
      {sheet === "speaker" && speakerId && (
        <SpeakerSheet
          speakerId={speakerId}
          segmentId={line.id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
