export * from "./assistant";
export { quotesOf } from "./history";
