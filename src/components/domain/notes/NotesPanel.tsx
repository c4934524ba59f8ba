import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Loaded } from "@/components/shared";
import { Button, Group, IconButton, Section, Text } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { NOTE_KINDS, type NoteKind } from "@/models";
import type { SourcedNote } from "@/services/summaries/notes";
import { space } from "@/theme";
import { errorTextOf } from "@/localization";

import { FailureNotice, JobProgress } from "../record/TextStatus";

import { NoteRow } from "./NoteRow";
import { AddNoteSheet, EditNoteSheet } from "./NoteSheets";

/** Each kind shows its best lines at first, so that all three are in reach. */
const FIRST_LINES = 5;

interface Props {
  recordId: string;
  onPlay: (segmentId: string) => void;
}

export function NotesPanel({ recordId, onPlay }: Props) {
  const { t } = useTranslation();
  const diary = useDiary();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<SourcedNote | null>(null);
  const [regenerate] = useAction(() => diary.notes.regenerate(recordId));
  const query = useDiaryQuery(
    ["notes", recordId],
    [`record:${recordId}`],
    async ({ notes, queue }) => ({
      notes: await notes.ofRecord(recordId),
      job: (await queue.jobsOf(recordId)).find(({ kind }) => kind === "notes"),
    }),
  );
  const { notes = [], job } = query.data ?? {};
  const showsKeyPoints = diary.notes.showsKeyPoints();
  const kinds = NOTE_KINDS.filter(
    (kind) => showsKeyPoints || kind !== "key_point",
  );
  const origin = (["written", "chosen"] as const).find((way) =>
    notes.some((note) => note.origin === way),
  );

  return (
    <Section
      label={t(`notes.${origin ?? "title"}`)}
      footnote={origin && t("notes.advice")}
      action={
        <View style={styles.actions}>
          {!job && (
            <IconButton
              icon={RefreshCw}
              size={18}
              tone="accent"
              label={t("notes.regenerate")}
              onPress={regenerate}
            />
          )}
          <IconButton
            icon={Plus}
            size={20}
            tone="accent"
            label={t("notes.add")}
            onPress={() => setAdding(true)}
          />
        </View>
      }
    >
      {job?.state === "failed" ? (
        <FailureNotice
          recordId={recordId}
          text={`${t("notes.failed")} ${errorTextOf(job) ?? ""}`}
        />
      ) : (
        job && <JobProgress label={t("notes.working")} job={job} />
      )}
      <Loaded query={query}>
        {() => (
          <>
            {!showsKeyPoints && (
              <Remark kind="key_point" text={t("notes.needsMemory")} />
            )}
            {!job && !notes.length && <Remark text={t("notes.empty")} />}
            {kinds.map((kind) => (
              <KindCard
                key={kind}
                kind={kind}
                notes={notes.filter((note) => note.kind === kind)}
                onPress={(note) =>
                  note.segmentId ? onPlay(note.segmentId) : setEditing(note)
                }
                onEdit={setEditing}
              />
            ))}
          </>
        )}
      </Loaded>
      {adding && (
        <AddNoteSheet
          recordId={recordId}
          kinds={kinds}
          onClose={() => setAdding(false)}
        />
      )}
      {editing && (
        <EditNoteSheet note={editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}

function Remark({ kind, text }: { kind?: NoteKind; text: string }) {
  const { t } = useTranslation();
  return (
    <Group>
      <View style={styles.heading}>
        {kind && <Text variant="action">{t(`notes.kind.${kind}`)}</Text>}
        <Text variant="detail" tone="soft">
          {text}
        </Text>
      </View>
    </Group>
  );
}

interface KindProps {
  kind: NoteKind;
  notes: SourcedNote[];
  onPress: (note: SourcedNote) => void;
  onEdit: (note: SourcedNote) => void;
}

function KindCard({ kind, notes, onPress, onEdit }: KindProps) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  if (!notes.length) return null;
  const showsAll = expanded || notes.length <= FIRST_LINES + 1;
  const shown = notes.filter(
    ({ origin }, at) => showsAll || at < FIRST_LINES || origin === "added",
  );
  return (
    <Group>
      <Text role="heading" variant="action" style={styles.heading}>
        {t(`notes.kind.${kind}`)}
      </Text>
      {shown.map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          onPress={() => onPress(note)}
          onEdit={() => onEdit(note)}
        />
      ))}
      {shown.length < notes.length && (
        <Button
          small
          kind="plain"
          label={t("notes.showAll", { total: notes.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    marginVertical: -space.md,
    marginRight: space.xs,
  },
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xs,
  },
});
