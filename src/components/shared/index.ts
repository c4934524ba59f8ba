export * from "./LanguageRow";
export * from "./recordIcons";
export { Dock, Frost } from "./screen/Frost";
export * from "./screen/Screen";
export { goBack, TOP_BAR_HEIGHT } from "./screen/TopBar";
export * from "./States";
