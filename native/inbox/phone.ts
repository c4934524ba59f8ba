import type { Inbox } from "./types";

export const createPhoneInbox = (): Inbox => ({});
