export * from "./people";
export * from "./speakers";
