export * from "./table";
export * from "./word-book";
