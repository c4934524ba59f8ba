export { escapeMarkdown, recordAsMarkdown } from "./formats";
export { recapAsMessage } from "./messages";
export * from "./share-record";
export { itemText, notesToShow } from "./summary-text";
