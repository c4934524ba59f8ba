export * from "./diary/diary";
