export * from "./core";
export * from "./jobs";
export { queueAfterText, queueJobs } from "./queue/job-writes";
export type * from "./extras";
