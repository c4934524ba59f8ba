import type { NodeFolders } from "../files/node";

import type { BundledAssets } from "./types";

export const createNodeBundledAssets = (
  _folders: NodeFolders,
): BundledAssets => ({});
