export type { CloudModel, CloudState } from "./cloud/cloud";
export { CLOUD_PROVIDERS } from "./cloud/providers";
export type { LookupResult } from "./lookups/lookups";
export * from "./online";
