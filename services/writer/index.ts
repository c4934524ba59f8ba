export * from "./checks/checks";
export * from "./content-words/content-words";
export * from "./model-runner/model-runner";
export * from "./names/names";
export * from "./numbers/numbers";
export * from "./passages/passages";
export * from "./prompt-text/prompt-text";
export * from "./writer";
