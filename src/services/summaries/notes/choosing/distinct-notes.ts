import { NOTE_KINDS } from "@/models";
import type { DraftNote, SummaryContext } from "@/services/ai/summarizer";

import { KIND_FACTS } from "../note-kinds";

import { isMeeting, isShortTalk, roomFor } from "./extent";
import { passageOf, saysTheSame } from "./standing";

function repeats(a: DraftNote, b: DraftNote, context: SummaryContext) {
  if (a.dueDay && b.dueDay && a.dueDay !== b.dueDay) return false;
  // One sentence may hand like tasks to several people.
  if (KIND_FACTS[a.kind].isTask && a.sources[0].at === b.sources[0].at)
    return a.text === b.text;
  return saysTheSame(passageOf(a), passageOf(b), isMeeting(context));
}

/** The best notes of each kind, with nothing said twice. */
export function distinctNotes(
  notes: DraftNote[],
  context: SummaryContext,
): DraftNote[] {
  const room = roomFor(context);
  // A short talk has only a few key points to begin with.
  if (isShortTalk(context)) room.key_point = Infinity;
  return NOTE_KINDS.flatMap((kind) => {
    const kept: DraftNote[] = [];
    for (const note of notes
      .filter((one) => one.kind === kind)
      .sort((a, b) => b.score - a.score)) {
      const same = kept.findIndex((other) => repeats(note, other, context));
      if (same < 0 && kept.length < room[kind]) kept.push(note);
      // "Someone has to do it" gives way to "Ida will".
      if (same >= 0 && note.owner && !kept[same].owner) kept[same] = note;
    }
    return kept;
  });
}
