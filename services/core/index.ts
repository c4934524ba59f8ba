export * from "./changes/changes";
export * from "./core";
export * from "./model-memory/model-memory";
export * from "./paths/paths";
export * from "./queue/job-kinds";
export { queueJobs } from "./queue/job-statements";
