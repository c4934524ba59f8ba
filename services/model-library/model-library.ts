import type { InstalledModel, ModelFamily, ModelJob } from "@/models";

import type { Core } from "../core";

export interface ModelOptions {}

export interface ModelLibrary {
  /** The checked model to use for a job: the user's choice, else the first in line. `family` asks for one kind only. Cheap to call. */
  installed(
    job: ModelJob,
    family?: ModelFamily,
  ): Promise<InstalledModel | null>;
}

export const createModelLibrary = (_deps: Core) => ({}) as ModelLibrary;
