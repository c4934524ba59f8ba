export interface Inbox {}
