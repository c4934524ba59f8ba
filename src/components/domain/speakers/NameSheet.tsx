import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, OptionSheet, Text, TextSheet, Wrap } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { Person, Speaker } from "@/services/database";

interface Props {
  speaker: Speaker;
  suggestions: Person[];
  onClose: () => void;
}

/** Names a speaker. A new name for someone already named may be a correction, or another person, so it asks which. */
export function NameSheet({ speaker, suggestions, onClose }: Props) {
  const { t } = useTranslation();
  const { people, speakers } = useDiary();
  const { id, personId, label } = speaker;
  const [run] = useAction((action: () => Promise<unknown>) => action());
  const inQuestion = useRef<string | null>(null);
  const [asked, setAsked] = useState<string | null>(null);

  async function save(name: string) {
    const namesake = await people.named(name);
    if (personId && !namesake) return void (inQuestion.current = name);
    if (namesake?.id === personId) await people.rename(namesake.id, name);
    await speakers.name(id, name);
  }

  if (asked && personId)
    return (
      <OptionSheet
        title={t("people.renameQuestion", { name: label })}
        options={[
          {
            value: "rename",
            label: t("people.renameTo", { name: asked }),
            detail: t("people.renameDetail"),
          },
          { value: "other", label: t("people.someoneElse", { name: asked }) },
        ]}
        value={null}
        onChoose={(choice) =>
          run(() =>
            choice === "rename"
              ? people.rename(personId, asked)
              : speakers.name(id, asked),
          )
        }
        onClose={onClose}
      />
    );

  return (
    <TextSheet
      title={t("people.whoIsThis")}
      label={t("people.name")}
      initial={speaker.labelIsDefault ? "" : label}
      onSave={save}
      onClose={() =>
        inQuestion.current ? setAsked(inQuestion.current) : onClose()
      }
    >
      <Text variant="detail" tone="soft">
        {t("people.nameHint")}
      </Text>
      <Wrap>
        {suggestions.map((person) => (
          <Chip
            key={person.id}
            label={person.name}
            onPress={() => {
              onClose();
              void run(() => speakers.name(id, person.name));
            }}
          />
        ))}
      </Wrap>
    </TextSheet>
  );
}
