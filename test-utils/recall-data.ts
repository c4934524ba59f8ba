import { readFileSync } from "node:fs";

import type { Diary } from "@/services";

import { sharedFile } from "./shared-data";
import { storeRecord } from "./test-diary";

export interface Conversation {
  sessions: {
    datetime: string;
    turns: { id: string; speaker: string; text: string }[];
  }[];
  questions: {
    question: string;
    category: string;
    answer: string | number | null;
    evidence: string[];
  }[];
}

/** One LoCoMo conversation, or null where the measuring data is absent. */
export function readConversation(name: string): Conversation | null {
  const file = sharedFile(`data/text/recall/locomo-${name}.json`);
  return file ? JSON.parse(readFileSync(file, "utf8")) : null;
}

/** Stores each session as a chat record, with vectors. Returns each turn's id by its segment's. */
export async function storeConversation(
  diary: Diary,
  { sessions }: Conversation,
) {
  const turnIds = new Map<string, string>();
  for (const { datetime, turns } of sessions) {
    const { segments } = await storeRecord(
      diary,
      turns.map(({ speaker, text }) => ({
        speaker,
        text,
        startMs: 0,
        endMs: 0,
      })),
      { type: "chat", createdAt: datetime, durationMs: null },
    );
    segments.forEach(({ id }, at) => turnIds.set(id, turns[at].id));
    await diary.ai.embeddings.ofSegments(segments);
  }
  return turnIds;
}
