import type { Device } from "@/native";

import { createArchive } from "../archive";
import { createAssistant } from "../assistant";
import { createRecordAudio } from "../audio";
import { openCore } from "../core";
import { createDeletion } from "../deletion";
import { createHealthHelper } from "../health";
import { createImports, createPhotoAI } from "../imports";
import { createInterpreter } from "../interpreter";
import type { LocalAI } from "../local-ai";
import { createMeaning } from "../meaning";
import { createModelLibrary, type ModelOptions } from "../model-library";
import { createNetwork, type NetworkOptions } from "../network";
import { createNotes, createNotesAI } from "../notes";
import { createOnline, type OnlineOptions } from "../online";
import { createPlaces } from "../places";
import { createRecaps } from "../recap";
import { createRecorder } from "../recorder";
import { createSearch } from "../search";
import { createPeople, createSpeakers } from "../speakers";
import { createSpeechAI } from "../speech";
import { createTimeline } from "../timeline";
import { createTranscripts } from "../transcripts";
import { createTranslation, createTranslationAI } from "../translation";
import { createWatch } from "../watch";
import { createWordBook } from "../words";
import { createWriter } from "../writer";

export type DiaryOptions = ModelOptions &
  NetworkOptions &
  OnlineOptions & { ai?: Partial<LocalAI> };

export type Diary = Awaited<ReturnType<typeof openDiary>>;

/** Adds services one at a time. Each may use those before it, and names the ones that it needs in its parameter's type. */
function assemble<Parts extends object>(parts: Parts) {
  return {
    parts,
    with: <Name extends string, Part>(
      name: Name,
      create: (parts: Parts) => Part,
    ) =>
      assemble({ ...parts, [name]: create(parts) } as Parts &
        Record<Name, Part>),
  };
}

export async function openDiary(device: Device, options: DiaryOptions = {}) {
  const { parts } = assemble({ ...(await openCore(device)), options })
    .with("network", createNetwork)
    .with("models", createModelLibrary)
    .with("audio", createRecordAudio)
    .with("meaning", createMeaning)
    .with("writer", createWriter)
    .with("ai", (deps): LocalAI => ({
      ...createSpeechAI(deps),
      ...createTranslationAI(deps),
      ...createNotesAI(deps),
      ...createPhotoAI(deps),
      ...options.ai,
    }))
    .with("online", createOnline)
    .with("deletion", createDeletion)
    .with("speakers", createSpeakers)
    .with("people", createPeople)
    .with("transcripts", createTranscripts)
    .with("translation", createTranslation)
    .with("notes", createNotes)
    .with("recorder", createRecorder)
    .with("imports", createImports)
    .with("search", createSearch)
    .with("assistant", createAssistant)
    .with("words", createWordBook)
    .with("health", createHealthHelper)
    .with("places", createPlaces)
    .with("recaps", createRecaps)
    .with("interpreter", createInterpreter)
    .with("timeline", createTimeline)
    .with("archive", createArchive)
    .with("watch", createWatch);

  return {
    ...parts,
    /** Recovers from a kill and starts the queue. Returns the errors of the parts that could not start. */
    start(): Promise<unknown[]> {
      parts.lifecycle.onStart(parts.queue.run);
      return parts.lifecycle.start();
    },
    async close() {
      await parts.queue.stop();
      await parts.lifecycle.close();
    },
  };
}
