export * from "./useAction";
export * from "./useDiary";
export * from "./useFormat";
