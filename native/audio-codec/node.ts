import type { NodeFolders } from "../files/node";

import type { AudioCodec } from "./types";

export const createNodeAudioCodec = (_folders: NodeFolders): AudioCodec => ({});
