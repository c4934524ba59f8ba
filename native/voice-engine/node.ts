import type { NodeFolders } from "../files/node";

import type { VoiceEngine } from "./types";

export const createNodeVoiceEngine = (
  _folders: NodeFolders,
): VoiceEngine => ({});
