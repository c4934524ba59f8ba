export * from "./people";
export * from "./speakers";
export { personNamed } from "./names";
