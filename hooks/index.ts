export * from "./use-action/useAction";
export * from "./use-diary/useDiary";
export * from "./use-format/useFormat";
