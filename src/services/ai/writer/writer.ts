import { i18n } from "@/localization";
import type { Completion } from "@/native";
import type { Core } from "@/services/pipeline";

import type { ModelLibrary } from "../models";

import { runModel, type WriteRequest } from "./model-runner";

export interface Writer {
  available(): Promise<boolean>;
  /** The model's raw reply, which nobody may see before it is checked. Record text belongs in `user`, never in `system`. */
  write(request: WriteRequest): Promise<Completion>;
}

export const createWriter = (
  deps: Core & { models: ModelLibrary },
): Writer => ({
  available: async () => (await deps.models.installed("writer")) !== null,
  async write(request) {
    const model = await deps.models.installed("writer");
    if (!model) throw new Error(i18n.t("notes.noWriter"));
    return runModel(deps, model, request);
  },
});
