import type { NodeFolders } from "../files/node";

import type { Embedder } from "./types";

export const createNodeEmbedder = (_folders: NodeFolders): Embedder => ({});
