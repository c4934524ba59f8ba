import type { NodeFolders } from "../files/node";

import type { PhotoEngine } from "./types";

export const createNodePhotoEngine = (
  _folders: NodeFolders,
): PhotoEngine => ({});
