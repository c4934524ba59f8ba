export * from "./breathe/breathe";
export * from "./bytes/bytes";
export * from "./errors/errors";
export * from "./language/language";
export * from "./time/time";
export * from "./vector/vector";
