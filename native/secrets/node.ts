import type { NodeFolders } from "../files/node";

import type { Secrets } from "./types";

export const createNodeSecrets = (_folders: NodeFolders): Secrets => ({});
