import type { Device } from "@/native";
import { logged } from "@/utils";

import { createArchive } from "./backup";
import { createAssistant } from "./recall/assistant";
import { createRecordAudio } from "./recording/audio";
import { openCore, type Core } from "./pipeline";
import type { RescueOptions } from "./database";
import { createDeletion } from "./library/deletion";
import { createHealthHelper } from "./extras/health";
import { createImports } from "./imports";
import { createInterpreter } from "./extras/interpreter";
import type { LocalAI } from "./ai/local-ai";
import { createEmbeddings } from "./ai/embeddings";
import { createRelevance } from "./ai/relevance";
import {
  createModelLibrary,
  type ModelLibrary,
  type ModelOptions,
} from "./ai/models";
import { createNetwork, type NetworkOptions } from "./network";
import { createNotes, createSummarizer } from "./summaries/notes";
import { createOnline, type OnlineOptions } from "./extras/online";
import { createPlaces } from "./recording/places";
import { createRecaps } from "./summaries/recap";
import { createRecorder } from "./recording/recorder";
import { createSearch } from "./recall/search";
import { createPeople, createSpeakers } from "./transcripts/speakers";
import { createSpeechAI } from "./ai/speech";
import { createTimeline } from "./library/timeline";
import { createTranscripts } from "./transcripts";
import { createTranslation } from "./translation";
import { createTranslationAI } from "./ai/translator";
import { createWatch } from "./extras/watch";
import { createWordBook } from "./extras/words";
import { createWriter } from "./ai/writer";
import { hasAbility } from "./ai/abilities";
import { createPhotoAI } from "./ai/photo/photo-ai";

export type DiaryOptions = ModelOptions &
  NetworkOptions &
  RescueOptions &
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

function createLocalAI(
  deps: Core & { models: ModelLibrary; options: DiaryOptions },
): LocalAI {
  const embeddings = createEmbeddings(deps);
  const writer = createWriter(deps);
  return {
    embeddings,
    relevance: createRelevance(deps),
    writer,
    can: (ability) => hasAbility(deps.models, ability),
    ...createSpeechAI(deps),
    ...createTranslationAI({ ...deps, embeddings }),
    ...createSummarizer({ embeddings }),
    ...createPhotoAI(deps),
    ...deps.options.ai,
  };
}

export async function openDiary(device: Device, options: DiaryOptions = {}) {
  const { parts } = assemble({ ...(await openCore(device, options)), options })
    .with("network", createNetwork)
    .with("models", createModelLibrary)
    .with("audio", createRecordAudio)

    .with("ai", createLocalAI)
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

  const { lifecycle, models, queue } = parts;
  lifecycle.onStart(queue.queueMissing);
  parts.rescue.onRescued(queue.queueMissing);
  models.onChange(() => {
    void queue.wake("model");
    // What fails here is caught up with at the next start.
    queue.queueMissing({ afresh: true }).catch(logged("queue missing work"));
  });

  return {
    ...parts,
    /** Recovers from a kill and starts the queue. Returns the errors of the parts that could not start. */
    start(): Promise<unknown[]> {
      lifecycle.onStart(queue.run);
      return lifecycle.start();
    },
    async close() {
      await queue.stop();
      await lifecycle.close();
    },
  };
}
