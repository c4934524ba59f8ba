export * from "./checks/translation-check";
export type { EarlierLine } from "./prompts";
export * from "./translator";
