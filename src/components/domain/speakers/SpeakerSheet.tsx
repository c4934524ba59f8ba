import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Group, OptionSheet, Row, Sheet } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";

import { confirmMerge } from "./confirm-merge";
import { NameSheet } from "./NameSheet";

const NEW_SPEAKER = "new";
const MOST_SUGGESTIONS = 6;

interface Props {
  speakerId: string;
  /** The line whose chip was tapped. */
  segmentId: string;
  onClose: () => void;
}

/** Says who a voice is, or corrects who said a line. */
export function SpeakerSheet({ speakerId, segmentId, onClose }: Props) {
  const { t } = useTranslation();
  const { speakers } = useDiary();
  const [page, setPage] = useState<"menu" | "name" | "move" | "merge">("menu");
  const [run] = useAction((action: () => Promise<unknown>) => action());
  const { data } = useDiaryQuery(
    ["speaker", speakerId],
    ["record", "people"],
    async ({ people }) => {
      const speaker = await speakers.get(speakerId);
      if (!speaker) return null;
      const others = (await speakers.of(speaker.recordId)).filter(
        ({ id }) => id !== speakerId,
      );
      const known = (await people.list())
        .filter(({ id }) => id !== speaker.personId)
        .slice(0, MOST_SUGGESTIONS);
      return {
        speaker,
        known,
        options: others.map(({ id, label }) => ({ value: id, label })),
      };
    },
  );
  if (!data) return null;
  const { speaker, known, options } = data;

  function finish(action: () => Promise<unknown>) {
    onClose();
    void run(action);
  }

  async function mergeInto(intoId: string) {
    if (
      await confirmMerge(
        speaker.label,
        options.find(({ value }) => value === intoId)!.label,
      )
    )
      await speakers.merge(speakerId, intoId);
  }

  if (page === "name")
    return (
      <NameSheet speaker={speaker} suggestions={known} onClose={onClose} />
    );

  if (page === "move")
    return (
      <OptionSheet
        title={t("people.whoSaidIt")}
        options={[
          ...options,
          { value: NEW_SPEAKER, label: t("people.newSpeaker") },
        ]}
        value={null}
        onChoose={(id) =>
          run(() =>
            speakers.moveLine(segmentId, id === NEW_SPEAKER ? null : id),
          )
        }
        onClose={onClose}
      />
    );

  if (page === "merge")
    return (
      <OptionSheet
        title={t("people.sameAs")}
        options={options}
        value={null}
        onChoose={(id) => run(() => mergeInto(id))}
        onClose={onClose}
      />
    );

  return (
    <Sheet title={speaker.label} onClose={onClose}>
      <Group>
        <Row
          icon={Pencil}
          title={t("people.giveName")}
          onPress={() => setPage("name")}
        />
        {!(speaker.isMe && speaker.confirmed) && (
          <Row
            icon={UserCheck}
            title={t("people.thisIsMe")}
            mark={null}
            onPress={() => finish(() => speakers.thisIsMe(speakerId))}
          />
        )}
        <Row
          icon={CornerDownRight}
          title={t("people.moveLine")}
          onPress={() => setPage("move")}
        />
        {options.length > 0 && (
          <Row
            icon={Merge}
            title={t("people.sameAs")}
            onPress={() => setPage("merge")}
          />
        )}
      </Group>
    </Sheet>
  );
}
