export * from "./checks/checks";
export * from "@/services/text/content-words";
export * from "./model-runner";
export * from "@/services/text/names";
export * from "@/services/text/numbers";
export * from "./passages";
export * from "./prompt-text";
export * from "./writer";
