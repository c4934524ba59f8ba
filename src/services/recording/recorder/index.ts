export * from "./recorder";
export { IDLE, type RecorderState } from "./states";
