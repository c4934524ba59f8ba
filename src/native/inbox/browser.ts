import type { Files } from "../files/types";

import { EMPTY_INBOX } from "./types";

export const createBrowserInbox = (_files: Files) => EMPTY_INBOX;
