import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Loaded, Screen } from "@/components/shared";
import {
  Button,
  Group,
  Menu,
  OptionSheet,
  Row,
  Section,
  TextSheet,
} from "@/components/ui";
import { useAction, useDiary, useDiaryQuery, useFormat } from "@/hooks";
import type { PersonSummary } from "@/services/transcripts/speakers";
import { askToConfirm } from "@/stores";
import type { Person } from "@/services/database";

import { confirmMerge } from "./confirm-merge";

export function PeopleScreen() {
  const { t } = useTranslation();
  const query = useDiaryQuery(["people"], ["people", "records"], ({ people }) =>
    people.list(),
  );
  return (
    <Screen title={t("people.title")}>
      <Loaded query={query}>
        {(everyone) =>
          everyone.length ? (
            <PeopleList everyone={everyone} />
          ) : (
            <EmptyState
              icon={Users}
              title={t("people.emptyTitle")}
              body={t("people.emptyBody")}
            />
          )
        }
      </Loaded>
      <OwnVoice />
    </Screen>
  );
}

function OwnVoice() {
  const { t } = useTranslation();
  const { people } = useDiary();
  const { data: isKnown } = useDiaryQuery(
    ["owner's voice"],
    ["people"],
    people.knowsOwner,
  );
  const [forget] = useAction(async () => {
    const question = {
      title: t("people.forgetMyVoice"),
      message: t("people.forgetMyVoiceBody"),
      action: t("common.delete"),
      destroys: true,
    };
    if (await askToConfirm(question)) await people.forgetOwner();
  });
  return (
    isKnown && (
      <Button
        kind="danger"
        label={t("people.forgetMyVoice")}
        onPress={() => forget()}
      />
    )
  );
}

function PeopleList({ everyone }: { everyone: PersonSummary[] }) {
  const { t } = useTranslation();
  const { people } = useDiary();
  const format = useFormat();
  const [renaming, setRenaming] = useState<Person | null>(null);
  const [merging, setMerging] = useState<Person | null>(null);

  const [merge] = useAction(async (person: Person, intoId: string) => {
    if (
      await confirmMerge(
        person.name,
        everyone.find(({ id }) => id === intoId)!.name,
      )
    )
      await people.merge(person.id, intoId);
  });
  const [remove] = useAction(async ({ id, name }: Person) => {
    const question = {
      title: t("people.deleteTitle", { name }),
      message: t("people.deleteBody"),
      action: t("common.delete"),
    };
    if (await askToConfirm(question)) await people.remove(id);
  });

  return (
    <Section footnote={t("people.footnote")}>
      <Group>
        {everyone.map((person) => (
          <Row
            key={person.id}
            icon={User}
            title={person.name}
            subtitle={[
              t("people.records", { count: person.recordCount }),
              person.lastDayKey && format.day(person.lastDayKey),
            ]
              .filter(Boolean)
              .join(" · ")}
            trailing={
              <Menu
                quiet
                label={`${t("common.more")}: ${person.name}`}
                items={[
                  {
                    label: t("common.rename"),
                    icon: Pencil,
                    onPress: () => setRenaming(person),
                  },
                  everyone.length > 1 && {
                    label: t("people.mergeInto"),
                    icon: Merge,
                    onPress: () => setMerging(person),
                  },
                  {
                    label: t("common.delete"),
                    icon: Trash,
                    onPress: () => remove(person),
                  },
                ]}
              />
            }
          />
        ))}
      </Group>
      {renaming && (
        <TextSheet
          title={t("common.rename")}
          label={t("people.name")}
          initial={renaming.name}
          onSave={(name) => people.rename(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {merging && (
        <OptionSheet
          title={t("people.mergeInto")}
          options={everyone
            .filter(({ id }) => id !== merging.id)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChoose={(intoId) => merge(merging, intoId)}
          onClose={() => setMerging(null)}
        />
      )}
    </Section>
  );
}
