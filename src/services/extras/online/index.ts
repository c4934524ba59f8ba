export { CLOUD_PROVIDERS } from "./cloud/providers";
export * from "./online";
