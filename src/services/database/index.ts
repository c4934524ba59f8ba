export type { Change } from "./changes";
export { daysIn } from "./line-days";
export * from "./markers";
export * from "./paths";
export { recordWrites } from "./records";
export type * from "./schema";
export * from "./search-order";
export {
  COULD_BE_ENGLISH,
  segmentWrites,
  UNTRANSLATED,
  type LineTranslation,
} from "./segments";
export * from "./speakers";
export * from "./store";
export type { Reader, Table } from "./table";
export * from "./tables";
