export * from "./language-row/LanguageRow";
export * from "./record-icons/recordIcons";
export { Dock, Frost } from "./screen/Frost";
export * from "./screen/Screen";
export { goBack, TOP_BAR_HEIGHT } from "./screen/TopBar";
export * from "./states/States";
