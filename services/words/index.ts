export * from "./word-book";
