export * from "./assistant";
export { markKeywords } from "./question/keywords";
export { bySpeaker, quotesOf } from "./quotes";
