import { EMPTY_INBOX } from "./types";

export const createNodeInbox = () => EMPTY_INBOX;
