export * from "./assistant";
export { chatQuotesTable, chatTurnsTable } from "./history/history";
