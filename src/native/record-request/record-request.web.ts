/** A browser has no widgets or shortcuts. */
export const onRecordRequest = (_listener: () => void) => () => {};
