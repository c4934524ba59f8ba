import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";

import { Dock, ListScreen } from "@/components/shared";
import { useDiary } from "@/hooks";
import {
  readingRows,
  type RecordView,
  type ReadingRow,
} from "@/services/library/timeline";
import { createPlayback } from "@/stores/playback";
import type { Marker, Segment } from "@/services/database";
import { nameOfRecord } from "@/models";

import { FindBar, SoughtWords } from "../search/FindBar";
import { SpeakerSheet } from "../speakers/SpeakerSheet";

import { GapRow, MarkerRow } from "./EventRow";
import { LineControls } from "./LineControls";
import { MarkerControls } from "./MarkerControls";
import { ParagraphRow } from "./ParagraphRow";
import { Player } from "./Player";
import { RecordActions } from "./RecordActions";
import { canHaveNotes, RecordTop, type RecordTab } from "./RecordTop";
import { useLineCursor, type Opening } from "./useLineCursor";

const HEADING_HEIGHT = 44;
const keyOf = (row: ReadingRow) => row.id;
const kindOf = (row: ReadingRow) => row.kind;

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
    () => (tab === "lines" ? readingRows(view) : []),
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
  const [sought, setSought] = useState<string | null>(null);
  const [chipLine, setChipLine] = useState<Segment | null>(null);

  const translateFirst = useCallback(
    ({ viewableItems }: { viewableItems: { item: ReadingRow }[] }) =>
      diary.translation.putFirst(
        record.id,
        viewableItems.flatMap(({ item }) =>
          item.kind === "paragraph" ? item.lines.map(({ id }) => id) : [],
        ),
      ),
    [diary, record.id],
  );

  useFocusEffect(useCallback(() => () => void playback.release(), [playback]));

  function choose(id: string, playFromMs: number | null) {
    cursor.choose(id);
    if (playFromMs === null || !record.audioPath) return;
    loadAll();
    void playback.playFrom(playFromMs);
  }
  const chooseLine = ({ id, startMs }: Segment, play: boolean) =>
    choose(id, play ? startMs : null);
  const chooseMarker = ({ id, atMs }: Marker) => choose(id, atMs);

  // With audio, a note plays in place. Without, its source comes into view.
  function openSource(segmentId: string) {
    if (!record.audioPath) setTab("lines");
    cursor.choose(segmentId);
    cursor.goTo(segmentId, { scroll: !record.audioPath });
  }

  function locate() {
    setTab("lines");
    cursor.showSpoken();
  }

  function find() {
    setTab("lines");
    loadAll();
    setSought("");
  }

  function showFound(segmentId: string) {
    cursor.choose(segmentId);
    cursor.goTo(segmentId, { play: false, scroll: true });
  }

  function renderRow({ item: row }: { item: ReadingRow }) {
    if (row.kind === "gap") return <GapRow gap={row} />;
    if (row.kind === "marker")
      return (
        <MarkerRow
          marker={row}
          chosen={row.id === cursor.chosenId}
          onPress={() => chooseMarker(row)}
        />
      );
    const [first] = row.lines;
    const voice = speakers.findIndex(({ id }) => id === first.speakerId);
    return (
      <ParagraphRow
        paragraph={row}
        record={record}
        speaker={voice < 0 ? null : { label: speakers[voice].label, voice }}
        translated={translated}
        currentId={cursor.currentId}
        chosenId={cursor.chosenId ?? opening?.segmentId ?? null}
        onChoose={chooseLine}
        onSpeaker={() => setChipLine(first)}
      />
    );
  }

  function controls() {
    if (tab !== "lines" || !cursor.chosenId || sought !== null) return null;
    const isChosen = ({ id }: { id: string }) => id === cursor.chosenId;
    const close = () => cursor.choose(null);
    const marker = view.markers.find(isChosen);
    if (marker) return <MarkerControls marker={marker} onClose={close} />;
    const line = view.segments.find(isChosen);
    return (
      line && (
        <LineControls
          line={line}
          record={record}
          onPause={playback.pause}
          onClose={close}
        />
      )
    );
  }

  return (
    <SoughtWords value={sought}>
      <ListScreen
        title={pastHeading ? nameOfRecord(record) : undefined}
        actions={
          <RecordActions
            view={view}
            onFind={find}
            beforeDelete={playback.release}
          />
        }
        floating={controls()}
        dock={
          sought !== null ? (
            <FindBar
              recordId={record.id}
              lines={view.segments}
              words={sought}
              onWords={setSought}
              onShow={showFound}
            />
          ) : (
            record.audioPath && (
              <Dock>
                <Player
                  view={view}
                  playback={playback}
                  onPlay={loadAll}
                  onMove={cursor.showSpoken}
                  onLocate={locate}
                />
              </Dock>
            )
          )
        }
        listRef={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        onLoad={cursor.onLoad}
        onViewableItemsChanged={translateFirst}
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
            onMarker={chooseMarker}
            onNote={openSource}
          />
        }
      />
      {chipLine?.speakerId && (
        <SpeakerSheet
          speakerId={chipLine.speakerId}
          segmentId={chipLine.id}
          onClose={() => setChipLine(null)}
        />
      )}
    </SoughtWords>
  );
}
