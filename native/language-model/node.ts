import type { NodeFolders } from "../files/node";

import type { LanguageModel } from "./types";

export const createNodeLanguageModel = (
  _folders: NodeFolders,
): LanguageModel => ({});
