export * from "./core";
export * from "./jobs";
export { finishJob, queueAfterText, queueJobs } from "./queue/job-writes";
export type * from "./extras";
