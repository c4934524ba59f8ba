export * from "./speakers";
export * from "./people";
