import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import {
  lineAt,
  type RecordView,
  type ReadingRow,
} from "@/services/library/timeline";
import type { Playback } from "@/stores/playback";

/** A line to go to, as a link or a note asks. */
export interface Opening {
  segmentId: string;
  play: boolean;
}

interface Sources {
  view: RecordView;
  rows: ReadingRow[];
  playback: Playback;
  opening: Opening | null;
  loadAll: () => void;
}

/** Which line is current, and keeping it in view. */
export function useLineCursor({
  view,
  rows,
  playback,
  opening,
  loadAll,
}: Sources) {
  const { record, segments, isWhole } = view;
  const hasAudio = record.audioPath !== null;
  const list = useRef<FlashListRef<ReadingRow>>(null);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const begun = useStore(playback.store, (state) => state.begun);
  const spokenId = useStore(
    playback.store,
    ({ positionMs }) => lineAt(segments, positionMs + 1)?.id,
  );
  const indexOf = (id?: string | null) =>
    rows.findIndex(
      (row) =>
        row.kind === "paragraph" && row.lines.some((line) => line.id === id),
    );
  const topOf = (index: number) =>
    (list.current?.getFirstItemOffset() ?? 0) +
    (list.current?.getLayout(index)?.y ?? 0);

  async function scrollTo(id: string | null | undefined, smoothly = false) {
    const index = indexOf(id);
    if (index < 0) return;
    const above = height / 4;
    if (!smoothly)
      await list.current?.scrollToIndex({
        index,
        viewOffset: -above,
        animated: false,
      });
    // `scrollToIndex` leaves out the room under the last row, so it would stop with that row behind the player.
    list.current?.scrollToOffset({
      offset: Math.max(0, topOf(index) - above),
      animated: smoothly && animated,
    });
  }

  // A request waits here until every line is loaded and the list is laid out.
  const [request, setRequest] = useState<{
    line?: Opening;
    scroll: boolean;
  } | null>(null);
  const serve = useEffectEvent((line: Opening | undefined, scroll: boolean) => {
    const target = line
      ? segments.find(({ id }) => id === line.segmentId)
      : lineAt(segments, playback.store.getState().positionMs + 1);
    if (line && target && hasAudio)
      void (line.play ? playback.playFrom : playback.seek)(target.startMs);
    if (scroll) void scrollTo(target?.id);
  });
  const isReady = isWhole && isLaidOut;
  const openedId = opening?.segmentId;
  const openedToPlay = opening?.play ?? false;
  useEffect(() => {
    if (isReady && openedId)
      serve({ segmentId: openedId, play: openedToPlay }, true);
  }, [isReady, openedId, openedToPlay]);
  useEffect(() => {
    if (isReady && request) serve(request.line, request.scroll);
  }, [isReady, request]);

  // The list follows playback only while the reader has left the spoken line in view.
  const lastSpokenId = useRef(spokenId);
  const follow = useEffectEvent(() => {
    const before = indexOf(lastSpokenId.current);
    const now = indexOf(spokenId);
    lastSpokenId.current = spokenId;
    if (
      !list.current ||
      now < 0 ||
      now - before > 3 ||
      now <= before ||
      !playback.store.getState().playing
    )
      return;
    const top = topOf(now) - list.current.getAbsoluteLastScrollOffset();
    if (top > height / 2 && top < height - 80 && spokenId !== chosenId)
      void scrollTo(spokenId, true);
  });
  useEffect(() => follow(), [spokenId]);

  function ask(next: NonNullable<typeof request>) {
    loadAll();
    setRequest(next);
  }

  return {
    list,
    currentId: (hasAudio && begun ? spokenId : (chosenId ?? openedId)) ?? null,
    /** The line or marker last tapped. It keeps its controls while playback moves on. */
    chosenId,
    choose: setChosenId,
    onLoad: () => setLaidOut(true),
    /** Plays from a line, or brings it into view, or both. */
    goTo: (segmentId: string, { play = true, scroll = false } = {}) =>
      ask({ line: { segmentId, play }, scroll }),
    showSpoken: () => ask({ scroll: true }),
  };
}
