export * from "./i18n/i18n";
export * from "./problem";
