export * from "./migrations/migrations";
export * from "./table";
export * from "./tables";
