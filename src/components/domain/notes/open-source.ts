import { router } from "expo-router";

import type { NoteItem } from "@/services/summaries/notes";

/** Opens the record at the line, and plays it if it has audio. */
export const openSource = ({
  recordId,
  segmentId,
}: Pick<NoteItem, "recordId" | "segmentId">) =>
  router.push({
    pathname: "/record/[id]",
    params: {
      id: recordId,
      ...(segmentId && { segment: segmentId, play: "1" }),
    },
  });
