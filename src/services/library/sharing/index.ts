export { escapeMarkdown, recordAsMarkdown } from "./formats";
export { recapAsMessage } from "./messages";
export * from "./share-record";
export {  notesToShow } from "./summary-text";
