import Play from "lucide-react-native/icons/play";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Group, IconButton, Notice, Row, Sheet } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import type { DiaryRecord } from "@/services/database";
import { formatDuration } from "@/utils";

const LONGEST_QUOTE = 110;

const shortened = (text: string) =>
  text.length > LONGEST_QUOTE
    ? `${[...text].slice(0, LONGEST_QUOTE).join("").trimEnd()}…`
    : text;

interface Props {
  record: DiaryRecord;
  onPlay: (segmentId: string) => void;
}

/** "Which one is you?", on a conversation until the owner's voice is known. */
export function OwnerQuestion({ record, onPlay }: Props) {
  const { t } = useTranslation();
  const { speakers } = useDiary();
  const [isOpen, setOpen] = useState(false);
  const [claim, claiming] = useAction(speakers.thisIsMe);
  const [decline] = useAction(() => speakers.noneIsMe(record.id));
  const { data: choices } = useDiaryQuery(
    ["owner choices", record.id],
    [`record:${record.id}`, "people"],
    () => speakers.ownerChoices(record.id),
  );
  if (record.status !== "ready" || !choices?.length) return null;

  return (
    <>
      <Notice
        icon={UserRound}
        text={`${t("people.whichIsYou")} ${t("people.meIsGuess")}`}
      >
        <Button
          small
          kind="secondary"
          label={t("people.chooseMyVoice")}
          busy={claiming}
          onPress={() => setOpen(true)}
        />
        <Button
          small
          kind="plain"
          label={t("people.noneIsMe")}
          disabled={claiming}
          onPress={() => decline()}
        />
      </Notice>
      {isOpen && (
        <Sheet title={t("people.whichIsYou")} onClose={() => setOpen(false)}>
          <Group>
            {choices.map(({ speaker, line }) => (
              <Row
                key={speaker.id}
                title={shortened(line.text)}
                subtitle={formatDuration(line.startMs)}
                onPress={() => {
                  setOpen(false);
                  void claim(speaker.id);
                }}
                trailing={
                  !!record.audioPath && (
                    <IconButton
                      icon={Play}
                      size={20}
                      tone="accent"
                      label={`${t("record.player.play")}: ${formatDuration(line.startMs)}`}
                      onPress={() => onPlay(line.id)}
                    />
                  )
                }
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
