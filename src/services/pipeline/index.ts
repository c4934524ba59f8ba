export * from "@/services/database/changes";
export * from "./core";
export * from "@/services/ai/memory/model-memory";
export * from "@/services/database/paths";
export * from "./queue/job-kinds";
export { queueJobs } from "./queue/job-statements";
