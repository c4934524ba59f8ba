import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, useState } from "react";

import { RECORD_ABILITIES } from "@/models";
import type { RecordView } from "@/services/library/timeline";

const isFinishedConversation = ({ record, speakers }: RecordView) =>
  speakers.length > 1 &&
  record.durationMs !== null &&
  record.headline !== null &&
  !RECORD_ABILITIES[record.type].isInterpreted;

/** Opens a finished conversation on its notes, unless a link leads to one of its lines. Notes that arrive later move nothing. */
export function useNotesFirst(view: RecordView, onTab: (tab: "notes") => void) {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  const [opensOnNotes] = useState(!segment && isFinishedConversation(view));
  useLayoutEffect(() => {
    if (opensOnNotes) onTab("notes");
  }, [opensOnNotes, onTab]);
}
