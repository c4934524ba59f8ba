export * from "./copy-text";
export * from "./diary/diary";
export * from "./messages";
