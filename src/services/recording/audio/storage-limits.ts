export const WARN_BELOW_FREE_BYTES = 500e6;
/** Recording and importing leave this much free, so that the phone and the diary keep working. */
export const STOP_BELOW_FREE_BYTES = 100e6;
