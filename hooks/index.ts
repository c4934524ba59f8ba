export * from "./use-diary/useDiary";
