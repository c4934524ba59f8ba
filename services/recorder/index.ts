export * from "./recorder";
export { IDLE, type RecorderPhase, type RecorderState } from "./states/states";
