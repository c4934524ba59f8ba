export type { CloudModel } from "./cloud/cloud";
export { CLOUD_PROVIDERS } from "./cloud/providers";
export * from "./online";
