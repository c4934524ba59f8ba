export * from "./core";
export * from "./jobs";
export {
  finishJob,
  queueAfterText,
  queueJobs,
  queueUnlessQueued,
} from "./queue/job-writes";
export type * from "./extras";
