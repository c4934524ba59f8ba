import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import {
  lineAt,
  type RecordView,
  type TranscriptRow,
} from "@/services/library/timeline";
import type { Playback } from "@/stores/playback";

/** A line to go to, as a link or a note asks. */
export interface Opening {
  segmentId: string;
  play: boolean;
}

interface Sources {
  view: RecordView;
  rows: TranscriptRow[];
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
  const list = useRef<FlashListRef<TranscriptRow>>(null);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();
  const [isLaidOut, setLaidOut] = useState(false);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const begun = useStore(playback.store, (state) => state.begun);
  const spokenId = useStore(
    playback.store,
    ({ positionMs }) => lineAt(segments, positionMs + 1)?.id,
  );
  const currentId = (hasAudio && begun ? spokenId : pickedId) ?? null;
  const indexOf = (id?: string | null) =>
    rows.findIndex((row) => row.id === id);

  function scrollTo(id: string | null | undefined, smoothly = false) {
    const index = indexOf(id);
    if (index >= 0)
      void list.current?.scrollToIndex({
        index,
        animated: smoothly && animated,
        viewOffset: -height / 3,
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
    if (scroll) scrollTo(target?.id);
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
      now < before ||
      !playback.store.getState().playing
    )
      return;
    const top =
      list.current.getFirstItemOffset() +
      (list.current.getLayout(now)?.y ?? 0) -
      list.current.getAbsoluteLastScrollOffset();
    if (top > height / 2 && top < height - 80 && spokenId !== pickedId)
      scrollTo(spokenId, true);
  });
  useEffect(() => follow(), [spokenId]);

  function ask(next: NonNullable<typeof request>) {
    loadAll();
    setRequest(next);
  }

  return {
    list,
    currentId: currentId ?? openedId ?? null,
    /** The line last tapped. It keeps its Edit button while playback moves on. */
    pickedId,
    onLoad: () => setLaidOut(true),
    pick(segmentId: string, { scroll = false } = {}) {
      setPickedId(segmentId);
      ask({ line: { segmentId, play: true }, scroll });
    },
    showSpoken: () => ask({ scroll: true }),
  };
}
