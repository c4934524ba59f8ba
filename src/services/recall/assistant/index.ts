export * from "./assistant";
export { chatQuotesTable, chatTurnsTable, quotesOf } from "./history";
