export * from "./migrations/migrations";
export * from "./table/table";
export * from "./tables/tables";
