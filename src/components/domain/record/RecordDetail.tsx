import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";

import { ListScreen } from "@/components/shared";
import { useDiary } from "@/hooks";
import {
  transcriptRows,
  type RecordView,
  type TranscriptRow,
} from "@/services/library/timeline";
import { createPlayback } from "@/stores/playback";
import type { Segment } from "@/services/database";

import { SpeakerSheet } from "../speakers/SpeakerSheet";

import { EditLineSheet } from "./EditLineSheet";
import { EventRow } from "./EventRow";
import { LineRow } from "./LineRow";
import { PlayerDock } from "./PlayerDock";
import { RecordActions } from "./RecordActions";
import { canHaveNotes, RecordTop, type RecordTab } from "./RecordTop";
import { useLineCursor, type Opening } from "./useLineCursor";

const HEADING_HEIGHT = 44;
const keyOf = (row: TranscriptRow) => row.id;
const kindOf = (row: TranscriptRow) => row.kind;

interface Props {
  view: RecordView;
  opening: Opening | null;
  loadAll: () => void;
}

export function RecordDetail({ view, opening, loadAll }: Props) {
  const { record, speakers } = view;
  const diary = useDiary();
  const [playback] = useState(() => createPlayback(diary, record.id));
  const [chosenTab, setTab] = useState<RecordTab>("lines");
  const tab = canHaveNotes(view) ? chosenTab : "lines";
  const rows = useMemo(
    () => (tab === "lines" ? transcriptRows(view) : []),
    [view, tab],
  );
  const { list, ...cursor } = useLineCursor({
    view,
    rows,
    playback,
    opening,
    loadAll,
  });
  const [translated, setTranslated] = useState(true);
  const [pastHeading, setPastHeading] = useState(false);
  const [sheet, setSheet] = useState<{
    kind: "edit" | "speaker";
    line: Segment;
  } | null>(null);
  const closeSheet = () => setSheet(null);

  useFocusEffect(useCallback(() => () => void playback.release(), [playback]));

  function playMarker(atMs: number) {
    loadAll();
    void playback.playFrom(atMs);
  }

  // With audio, a note plays in place. Without, its source comes into view.
  function openSource(segmentId: string) {
    if (!record.audioPath) setTab("lines");
    cursor.pick(segmentId, { scroll: !record.audioPath });
  }

  function locate() {
    setTab("lines");
    cursor.showSpoken();
  }

  function renderRow({ item: row }: { item: TranscriptRow }) {
    if (row.kind !== "line") return <EventRow event={row} />;
    const line = row.segment;
    const voice = speakers.findIndex(({ id }) => id === line.speakerId);
    return (
      <LineRow
        row={row}
        record={record}
        speaker={voice < 0 ? null : { label: speakers[voice].label, voice }}
        translated={translated}
        current={row.id === cursor.currentId}
        picked={row.id === cursor.pickedId}
        onPress={() => cursor.pick(row.id)}
        onEdit={() => setSheet({ kind: "edit", line })}
        onSpeaker={() => setSheet({ kind: "speaker", line })}
      />
    );
  }

  return (
    <>
      <ListScreen
        title={pastHeading ? record.title : undefined}
        actions={<RecordActions view={view} beforeDelete={playback.release} />}
        dock={
          record.audioPath && (
            <PlayerDock
              view={view}
              playback={playback}
              onPlay={loadAll}
              onMove={cursor.showSpoken}
              onLocate={locate}
            />
          )
        }
        listRef={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        onLoad={cursor.onLoad}
        onEndReached={view.isWhole ? undefined : loadAll}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          setPastHeading(nativeEvent.contentOffset.y > HEADING_HEIGHT)
        }
        ListHeaderComponent={
          <RecordTop
            view={view}
            tab={tab}
            translated={translated}
            onTab={setTab}
            onTranslated={setTranslated}
            onMarker={playMarker}
            onNote={openSource}
          />
        }
      />
      {sheet?.kind === "edit" && (
        <EditLineSheet
          line={sheet.line}
          onSpeaker={() => setSheet({ ...sheet, kind: "speaker" })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "speaker" && sheet.line.speakerId && (
        <SpeakerSheet
          speakerId={sheet.line.speakerId}
          segmentId={sheet.line.id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
