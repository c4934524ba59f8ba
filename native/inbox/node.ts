import type { Inbox } from "./types";

export const createNodeInbox = (): Inbox => ({});
