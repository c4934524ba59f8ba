export * from "./DockButton";
export * from "./LanguageRow";
export * from "./recordIcons";
export * from "./screen/Dock";
export * from "./screen/Screen";
export { goBack, TOP_BAR_HEIGHT } from "./screen/TopBar";
export * from "./States";
