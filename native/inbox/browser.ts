import type { Files } from "../files/types";

import type { Inbox } from "./types";

export const createBrowserInbox = (_files: Files): Inbox => ({});
