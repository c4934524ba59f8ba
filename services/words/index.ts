export * from "./table/table";
export * from "./word-book";
