export type { RemoteService } from "./hosts";
export * from "./network";
