import Bookmark from "lucide-react-native/icons/bookmark";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, Tabs, Wrap } from "@/components/ui";
import { useDiaryQuery } from "@/hooks";
import type { Marker } from "@/services/database";
import { notesToShow } from "@/services/library/sharing";
import type { RecordView } from "@/services/library/timeline";
import { space } from "@/theme";
import { formatDuration } from "@/utils";

import { NotesPanel } from "../notes/NotesPanel";
import { useNotesFirst } from "../notes/useNotesFirst";
import { OwnerQuestion } from "../speakers/OwnerQuestion";

import { RecordHeading } from "./RecordHeading";
import { TextStatus } from "./TextStatus";
import { TranslationStatus } from "./TranslationStatus";

export type RecordTab = "lines" | "notes";

export const canHaveNotes = ({ record, segments }: RecordView) =>
  record.status === "ready" && segments.length > 0;

interface Props {
  view: RecordView;
  tab: RecordTab;
  translated: boolean;
  onTab: (tab: RecordTab) => void;
  onTranslated: (translated: boolean) => void;
  onMarker: (marker: Marker) => void;
  onNote: (segmentId: string) => void;
}

/** Everything above the lines, or the notes in their place. */
export function RecordTop({
  view,
  tab,
  translated,
  onTab,
  onTranslated,
  onMarker,
  onNote,
}: Props) {
  const { t } = useTranslation();
  const { record, markers } = view;
  useNotesFirst(view, onTab);
  const hasForeignLines = view.translationStates.length > 0;
  const { data: noteCount } = useDiaryQuery(
    ["note count", record.id],
    [`record:${record.id}`],
    async ({ notes }) => notesToShow(await notes.summaryOf(record.id)).length,
  );

  const chips = (hasForeignLines || markers.length > 0) && (
    <Wrap style={styles.chips}>
      {hasForeignLines && (
        <Chip
          icon={Languages}
          label={t("record.translation.toggle")}
          selected={translated}
          onPress={() => onTranslated(!translated)}
        />
      )}
      {markers.map((marker) => {
        const time = formatDuration(marker.atMs);
        return (
          <Chip
            key={marker.id}
            icon={Bookmark}
            label={marker.label ? `${time} · ${marker.label}` : time}
            aria-label={
              marker.label ? undefined : t("record.markerAt", { time })
            }
            onPress={() => onMarker(marker)}
          />
        );
      })}
    </Wrap>
  );

  return (
    <View style={styles.top}>
      <RecordHeading record={record} />
      <TextStatus view={view} />
      <OwnerQuestion record={record} onPlay={onNote} />
      {canHaveNotes(view) && (
        <Tabs
          value={tab}
          onChange={onTab}
          tabs={[
            {
              value: "lines",
              label: t(
                record.durationMs === null
                  ? "record.text"
                  : "record.transcript",
              ),
            },
            { value: "notes", label: t("notes.title"), count: noteCount },
          ]}
        />
      )}
      {tab === "notes" ? (
        <NotesPanel recordId={record.id} onPlay={onNote} />
      ) : (
        <>
          {chips}
          {hasForeignLines && translated && <TranslationStatus view={view} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg, paddingBottom: space.md },
  // The chips' tap targets are taller than they look.
  chips: { marginTop: -space.sm, marginBottom: -space.xs },
});
