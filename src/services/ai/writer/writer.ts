import { DiaryError } from "@/localization";
import type { Completion } from "@/native";

import type { ModelLibrary } from "../models";
import type { ModelDeps } from "../memory/model-memory";

import { runModel, type WriteRequest } from "./model-runner";

export interface Writer {
  available(): Promise<boolean>;
  /** The model's raw reply, which nobody may see before it is checked. Record text belongs in `user`, never in `system`. */
  write(request: WriteRequest): Promise<Completion>;
}

export const createWriter = (
  deps: ModelDeps & { models: ModelLibrary },
): Writer => ({
  available: async () => (await deps.models.installed("writer")) !== null,
  async write(request) {
    const model = await deps.models.installed("writer");
    if (!model) throw new DiaryError("notes.noWriter");
    return runModel(deps, model, request);
  },
});
