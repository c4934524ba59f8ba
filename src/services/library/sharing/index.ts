export * from "./formats";
export * from "./share-record";
