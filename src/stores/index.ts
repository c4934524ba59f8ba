export * from "./diary/diary";
export * from "./messages";
