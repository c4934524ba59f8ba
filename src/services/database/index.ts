export type { Change } from "./changes";
export { daysIn } from "./line-days";
export * from "./markers";
export { linksOf } from "./described";
export * from "./origin";
export * from "./paths";
export { mendWrites } from "./rescue/mend-writes";
export type { RescueOptions } from "./rescue/rescue";
export { sealWrites } from "./seals";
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
