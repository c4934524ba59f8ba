import type { NodeFolders } from "../files/node";

import type { Http } from "./types";

export const createNodeHttp = (_folders: NodeFolders): Http => ({});
