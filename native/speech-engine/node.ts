import type { NodeFolders } from "../files/node";

import type { SpeechEngine } from "./types";

export const createNodeSpeechEngine = (
  _folders: NodeFolders,
): SpeechEngine => ({});
