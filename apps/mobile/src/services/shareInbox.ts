export type ShareInbox = object;
