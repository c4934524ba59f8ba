import type { ChatTurn } from "@/models";

import type { Core } from "../core";

export interface Assistant {
  /** `afresh` neither reads nor writes the chat's history. */
  ask(question: string, options?: { afresh?: boolean }): Promise<ChatTurn>;
}

export const createAssistant = (_deps: Core) => ({}) as Assistant;
