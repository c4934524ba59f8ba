import type { Problem } from "@/localization";
import type { DayWeather, HealthFigures } from "@/models";
import type { DiaryRecord, Word } from "@/services/database";

// All that the core asks of the extras, which lie above it and are passed in.

export interface CloudModel {
  /** `prompt` is the instructions, and `context` all that is sent of the diary. Rejects with a message for the user. */
  complete(
    prompt: string,
    context: string,
    signal?: AbortSignal,
  ): Promise<string>;
}

export type CloudState = "off" | "needsKey" | "needsConfirmation" | "ready";

export interface LookupResult {
  title: string;
  text: string;
  url: string;
}

export interface AssistantExtras {
  online: {
    cloud: CloudModel & { state(): Promise<CloudState> };
    lookUp(
      query: string,
    ): Promise<{ results: LookupResult[]; note: Problem | null }>;
  };
}

export interface RecapExtras {
  online: {
    weatherFor(
      dayKey: string,
      records: DiaryRecord[],
      earlier?: DayWeather | null,
    ): Promise<DayWeather | null>;
  };
  health: {
    figuresFor(
      dayKey: string,
      timeZone?: string,
    ): Promise<HealthFigures | null>;
  };
  words: { ofDay(dayKey: string): Promise<Word[]> };
}

export interface DeletionExtras {
  online: { removeRemoteCopy(recordId: string): Promise<void> };
}
