import { createNodeFiles, type NodeFolders } from "../files/node";

import { httpOverFetch } from "./over-fetch";
import type { Http } from "./types";

// A computer cannot tell what its connection costs, so it counts as Wi-Fi.
export const createNodeHttp = (folders: NodeFolders): Http =>
  httpOverFetch(fetch, createNodeFiles(folders), async () => "wifi");
