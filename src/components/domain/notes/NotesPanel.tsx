import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Loaded } from "@/components/shared";
import {
  Button,
  Group,
  IconButton,
  Menu,
  Notice,
  Section,
  Text,
} from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import type { NoteKind } from "@/models";
import { notesToShow, recordAs } from "@/services/library/sharing";
import type { SourcedNote } from "@/services/summaries/notes";
import { copyText } from "@/stores";
import { space } from "@/theme";
import { errorTextOf } from "@/localization";

import { FailureNotice, JobProgress } from "../record/TextStatus";

import { NoteRow } from "./NoteRow";
import { AddNoteSheet, EditNoteSheet } from "./NoteSheets";
import { Overview, Topics } from "./Overview";
import { shareMessage } from "./share-message";

/** A longer list opens with this many lines, so that every kind is in reach. */
const FIRST_LINES = 10;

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
  const [send] = useAction(async (hand: (text: string) => Promise<unknown>) =>
    hand(await recordAs(diary, recordId, "notes")),
  );
  const query = useDiaryQuery(
    ["notes", recordId],
    [`record:${recordId}`],
    async ({ notes, queue, records }) => ({
      summary: await notes.summaryOf(recordId),
      state: (await records.get(recordId))?.summaryState,
      job: (await queue.jobsOf(recordId)).find(({ kind }) => kind === "notes"),
    }),
  );
  const { summary, state, job } = query.data ?? {};
  const notes = summary ? notesToShow(summary) : [];
  const lines = [...(summary?.overview ?? []), ...notes];
  const showsKeyPoints = diary.notes.showsKeyPoints();
  const kinds = diary.notes.shownKinds();
  const origin = (["written", "chosen"] as const).find((way) =>
    lines.some((line) => line.origin === way),
  );

  return (
    <Section
      label={t(`notes.${origin ?? "title"}`)}
      footnote={origin && t("notes.advice")}
      action={
        <View style={styles.actions}>
          {lines.length > 0 && (
            <IconButton
              icon={Share}
              size={18}
              tone="accent"
              label={t("notes.share")}
              onPress={() => send(shareMessage)}
            />
          )}
          <IconButton
            icon={Plus}
            size={20}
            tone="accent"
            label={t("notes.add")}
            onPress={() => setAdding(true)}
          />
          <Menu
            quiet
            label={t("notes.more")}
            items={[
              lines.length > 0 && {
                label: t("notes.copy"),
                icon: Copy,
                onPress: () => send(copyText),
              },
              {
                label: t("notes.regenerate"),
                icon: RefreshCw,
                onPress: regenerate,
              },
            ]}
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
        {({ summary: { overview, topics } }) => (
          <>
            {!job && state === "failed" && (
              <Notice text={t("notes.writerFailed")} />
            )}
            <Overview lines={overview} onPlay={onPlay} />
            <Topics topics={topics} onPlay={onPlay} />
            {!showsKeyPoints && (
              <Remark kind="key_point" text={t("notes.needsMemory")} />
            )}
            {!job && !lines.length && <Remark text={t("notes.empty")} />}
            {kinds.map((kind) => (
              <KindCard
                key={kind}
                kind={kind}
                isAmongWritten={origin === "written"}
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
  isAmongWritten: boolean;
  onPress: (note: SourcedNote) => void;
  onEdit: (note: SourcedNote) => void;
}

function KindCard({ kind, notes, isAmongWritten, onPress, onEdit }: KindProps) {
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
          remark={
            isAmongWritten && note.origin === "chosen" && t("notes.asSaid")
          }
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
